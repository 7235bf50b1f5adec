import type { MenuItemPublic, OrderQuotePublic, Place } from "@/api/generated";
import {
  addLine,
  applyQuote,
  type Cart,
  type CartChange,
  type CartRestaurant,
  createCart,
  listChanges,
  setLineQuantity,
} from "@/lib/cart";
import { createClientId } from "@/lib/clientId";
import { createUserStore } from "@/stores/persistence";

interface CartState {
  /** Null when the cart is empty. */
  cart: Cart | null;
  changes: CartChange[];
  /** The last delivery address, which outlives the cart. */
  address: Place | null;
}

export const useCartStore = createUserStore<CartState>("cart", {
  cart: null,
  changes: [],
  address: null,
});

export function replaceCart(cart: Cart | null): void {
  useCartStore.setState({ cart, changes: [] });
}

/** Adds `item`, and discards a cart of another restaurant. */
export function addCartItem(restaurant: CartRestaurant, item: MenuItemPublic): void {
  const { cart } = useCartStore.getState();
  replaceCart(addLine(cart?.restaurant.id === restaurant.id ? cart : createCart(restaurant), item));
}

export function setCartQuantity(itemId: string, quantity: number): void {
  updateCart((cart) => setLineQuantity(cart, itemId, quantity));
}

export function setCartNote(note: string): void {
  updateCart((cart) => ({ ...cart, note }));
}

export function setDeliveryAddress(address: Place): void {
  useCartStore.setState({ address });
}

/** Updates the cart from `quote`, and records the changes that the user must be told. */
export function reconcileCart(quote: OrderQuotePublic): void {
  useCartStore.setState(({ cart, changes }) => ({
    changes: cart ? [...changes, ...listChanges(cart, quote)] : changes,
  }));
  updateCart((cart) => applyQuote(cart, quote));
}

export function clearCartChanges(): void {
  useCartStore.setState({ changes: [] });
}

/** Returns the `clientId` of the unconfirmed order attempt, or of a new one. */
export function startOrderAttempt(): string {
  const clientId = useCartStore.getState().cart?.clientId ?? createClientId();
  updateCart((cart) => ({ ...cart, clientId }));
  return clientId;
}

export function endOrderAttempt(): void {
  updateCart((cart) => ({ ...cart, clientId: null }));
}

function updateCart(update: (cart: Cart) => Cart): void {
  useCartStore.setState((state) => {
    const cart = state.cart && update(state.cart);
    return { cart: cart?.lines.length ? cart : null };
  });
}
