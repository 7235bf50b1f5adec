import type { OrderLine, OrderPublic } from "@/api/generated";
import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";

const ACCEPT_TIMEOUT_MS = 5 * 60_000;

export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return { itemId: "item-1", name: "Chapli kabab", price: 300, qty: 2, ...overrides };
}

/** Builds an order that was just placed, as its customer sees it. */
export function buildOrder(overrides: Partial<OrderPublic> = {}): OrderPublic {
  const now = new Date().toISOString();
  return {
    id: "order-1",
    number: 1042,
    version: 1,
    status: "placed",
    viewerRoles: ["customer"],
    customerId: "user-1",
    restaurantId: "restaurant-1",
    courierId: null,
    customer: { name: "Ayesha Khan", photoUrl: null, phone: null },
    restaurant: {
      name: "Dera Kabab House",
      photoUrl: null,
      phone: "+923000000004",
      location: QISSA_KHWANI,
    },
    courier: null,
    lines: [buildOrderLine()],
    subtotal: 600,
    deliveryFee: 100,
    total: 700,
    vendorAmount: 600,
    paymentMethod: "cash",
    note: "",
    address: SADDAR,
    trip: null,
    approach: null,
    courierLocation: null,
    isVendorDelivery: false,
    courierSearchAt: null,
    expiresAt: new Date(Date.now() + ACCEPT_TIMEOUT_MS).toISOString(),
    estimatedReadyAt: null,
    estimatedArrivalAt: null,
    overdueAt: null,
    endCause: null,
    endReason: null,
    createdAt: now,
    updatedAt: now,
    readyAt: null,
    pickedUpAt: null,
    endedAt: null,
    ...overrides,
  };
}
