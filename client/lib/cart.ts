import type {
  MenuItemPublic,
  OrderCreate,
  OrderLineCreate,
  OrderPublic,
  OrderQuotePublic,
  QuoteLinePublic,
  RestaurantPublic,
} from "@/api/generated";

export const MAX_LINE_COUNT = 50;
export const MAX_QUANTITY = 99;

export type CartLine = QuoteLinePublic;
export type CartRestaurant = Pick<RestaurantPublic, "id" | "name" | "deliveryFee">;
export type CartTotals = Pick<OrderQuotePublic, "subtotal" | "deliveryFee" | "total">;

/** A difference between what the user last saw and the server's quote. */
export type CartChange =
  | { kind: "unavailable"; name: string }
  | { kind: "price" | "deliveryFee"; name: string; oldAmount: number; newAmount: number };

export interface Cart {
  restaurant: CartRestaurant;
  lines: CartLine[];
  note: string;
  /** The id of an order attempt whose outcome is unknown. */
  clientId: string | null;
}

export function createCart({ id, name, deliveryFee }: CartRestaurant): Cart {
  return { restaurant: { id, name, deliveryFee }, lines: [], note: "", clientId: null };
}

export function convertOrderToCart(order: OrderPublic): Cart {
  const { restaurantId: id, restaurant, deliveryFee, note } = order;
  const lines = order.lines.map((line) => ({ ...line, photoUrl: null }));
  return { ...createCart({ id, name: restaurant.name, deliveryFee }), lines, note };
}

export function addLine(cart: Cart, { id, name, price, photoUrl }: MenuItemPublic): Cart {
  if (getQuantity(cart.lines, id) > 0) return cart;
  return { ...cart, lines: [...cart.lines, { itemId: id, name, price, photoUrl, qty: 1 }] };
}

/** Sets the quantity of the line `itemId`. Zero removes the line. */
export function setLineQuantity(cart: Cart, itemId: string, qty: number): Cart {
  const lines = cart.lines.map((line) => (line.itemId === itemId ? { ...line, qty } : line));
  return { ...cart, lines: lines.filter((line) => line.qty > 0) };
}

export function getQuantity(lines: OrderLineCreate[], itemId: string): number {
  return lines.find((line) => line.itemId === itemId)?.qty ?? 0;
}

export function countItems(cart: Cart | null): number {
  return cart?.lines.reduce((count, line) => count + line.qty, 0) ?? 0;
}

/** Adds up the last known prices, for display until a quote arrives. */
export function estimateTotals({ lines, restaurant: { deliveryFee } }: Cart): CartTotals {
  const subtotal = lines.reduce((sum, line) => sum + line.price * line.qty, 0);
  return { subtotal, deliveryFee, total: subtotal + deliveryFee };
}

export function serializeCart(cart: Cart): Pick<OrderCreate, "restaurantId" | "lines"> {
  return {
    restaurantId: cart.restaurant.id,
    lines: cart.lines.map(({ itemId, qty }) => ({ itemId, qty })),
  };
}

/** Removes the unavailable lines, and copies the quote's names and prices to the rest. */
export function applyQuote(cart: Cart, quote: OrderQuotePublic): Cart {
  return {
    ...cart,
    restaurant: { ...cart.restaurant, name: quote.restaurantName, deliveryFee: quote.deliveryFee },
    lines: cart.lines
      .filter((line) => !quote.unavailableItemIds.includes(line.itemId))
      .map((line) => ({ ...getQuotedLine(quote, line), qty: line.qty })),
  };
}

export function listChanges({ lines, restaurant }: Cart, quote: OrderQuotePublic): CartChange[] {
  const changes = lines.flatMap((line): CartChange[] => {
    const { name, price: oldAmount } = line;
    if (quote.unavailableItemIds.includes(line.itemId)) return [{ kind: "unavailable", name }];
    const newAmount = getQuotedLine(quote, line).price;
    return newAmount === oldAmount ? [] : [{ kind: "price", name, oldAmount, newAmount }];
  });
  if (quote.deliveryFee !== restaurant.deliveryFee) {
    const { name, deliveryFee: oldAmount } = restaurant;
    changes.push({ kind: "deliveryFee", name, oldAmount, newAmount: quote.deliveryFee });
  }
  return changes;
}

/**
 * A repeated `clientId` returns the order of the first attempt. That order does not satisfy
 * `request` if it has ended, or if the user has since changed the lines or the address.
 */
export function isRequestedOrder(order: OrderPublic, request: OrderCreate): boolean {
  return (
    order.endedAt === null &&
    order.address?.lat === request.address.lat &&
    order.address.lng === request.address.lng &&
    order.lines.length === request.lines.length &&
    order.lines.every((line) => line.qty === getQuantity(request.lines, line.itemId))
  );
}

function getQuotedLine(quote: OrderQuotePublic, line: CartLine): CartLine {
  return quote.lines.find(({ itemId }) => itemId === line.itemId) ?? line;
}
