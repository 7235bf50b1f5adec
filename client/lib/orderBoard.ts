import type { OrderPublic, OrderStatus } from "@/api/generated";

export const BOARD_STAGES = ["new", "cooking", "ready"] as const;

export type BoardStage = (typeof BOARD_STAGES)[number];

const STAGES_BY_STATUS: Partial<Record<OrderStatus, BoardStage>> = {
  placed: "new",
  accepted: "cooking",
  preparing: "cooking",
  ready: "ready",
  on_the_way: "ready",
};

/** Returns undefined for an order that has ended. */
export function getBoardStage(order: OrderPublic): BoardStage | undefined {
  return STAGES_BY_STATUS[order.status];
}

export function filterOrdersByStage(orders: OrderPublic[], stage: BoardStage): OrderPublic[] {
  return orders.filter((order) => getBoardStage(order) === stage);
}

/** Adds, replaces or removes `update`, unless `orders` holds a higher version of it. */
export function mergeBoardOrder(orders: OrderPublic[], update: OrderPublic): OrderPublic[] {
  const existing = orders.find((order) => order.id === update.id);
  if (existing && existing.version > update.version) return orders;
  if (!getBoardStage(update)) return orders.filter((order) => order !== existing);
  if (!existing) return [...orders, update];
  return orders.map((order) => (order === existing ? update : order));
}
