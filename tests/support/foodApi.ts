import type { MenuItemPublic, OrderQuoteCreate, OrderQuotePublic } from "@/api/generated";
import { addCartItem, setCartQuantity, setDeliveryAddress } from "@/stores/cart";
import { buildOrder } from "@tests/factories/orders";
import { SADDAR } from "@tests/factories/places";
import { buildMenuItem, buildRestaurant, buildRestaurantCard } from "@tests/factories/restaurants";
import type { FakeApi } from "@tests/support/FakeApi";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

export const KABAB = buildMenuItem();
export const NAAN = buildMenuItem({ id: "item-2", category: "Bread", name: "Naan", price: 30 });

/** Arranges a signed-in customer and one open restaurant that serves `KABAB` and `NAAN`. */
export function arrangeFoodCustomer() {
  const arrangement = arrangeSignedInUser();
  const { api } = arrangement;
  api.setResponse("GET /restaurants", { items: [buildRestaurantCard()] });
  api.setResponse("GET /restaurants/restaurant-1", buildRestaurant());
  api.setResponse("GET /users/me/saved-places", { items: [] });
  api.setResponse("POST /orders", buildOrder());
  setMenu(api, [KABAB, NAAN]);
  return arrangement;
}

/** Serves `items` as the menu, and quotes carts from them. */
export function setMenu(
  api: FakeApi,
  items: MenuItemPublic[],
  quoteOverrides: Partial<OrderQuotePublic> = {},
) {
  api.setResponse("GET /restaurants/restaurant-1/menu", { items });
  api.setResponse("POST /orders/quote", ({ body }) =>
    buildQuote(body as OrderQuoteCreate, items, quoteOverrides),
  );
}

/** Stores a cart of two `KABAB` and a delivery address. */
export function fillCart(restaurant = buildRestaurant(), item = KABAB) {
  addCartItem(restaurant, item);
  setCartQuantity(item.id, 2);
  setDeliveryAddress(SADDAR);
}

function buildQuote(
  cart: OrderQuoteCreate,
  items: MenuItemPublic[],
  { deliveryFee = 100, ...overrides }: Partial<OrderQuotePublic>,
): OrderQuotePublic {
  const findItem = (itemId: string) => items.find((item) => item.id === itemId && item.available);
  const lines = cart.lines.flatMap((line) => {
    const item = findItem(line.itemId);
    return item ? { ...line, name: item.name, price: item.price, photoUrl: null } : [];
  });
  const subtotal = lines.reduce((sum, line) => sum + line.price * line.qty, 0);
  return {
    restaurantName: buildRestaurant().name,
    lines,
    unavailableItemIds: cart.lines.map((line) => line.itemId).filter((id) => !findItem(id)),
    subtotal,
    deliveryFee,
    total: subtotal + deliveryFee,
    minOrder: 300,
    problem: null,
    ...overrides,
  };
}
