import type { OrderPublic, OrderSummaryPublic } from "@/api/generated";
import { buildOrder, buildOrderLine } from "@tests/factories/orders";

export function buildVendorOrder(overrides: Partial<OrderPublic> = {}): OrderPublic {
  return buildOrder({ viewerRoles: ["vendor"], customerId: "customer-1", ...overrides });
}

export function buildEndedVendorOrder(overrides: Partial<OrderPublic> = {}): OrderPublic {
  const endedAt = new Date().toISOString();
  return buildVendorOrder({
    status: "delivered",
    version: 9,
    expiresAt: null,
    endedAt,
    ...overrides,
  });
}

export function buildOrderSummary(overrides: Partial<OrderSummaryPublic> = {}): OrderSummaryPublic {
  return {
    id: "order-1",
    number: 1042,
    status: "delivered",
    lines: [buildOrderLine()],
    vendorAmount: 600,
    endedAt: new Date().toISOString(),
    ...overrides,
  };
}
