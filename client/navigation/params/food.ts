export type FoodParamList = {
  Restaurants: undefined;
  OrderTracking: { orderId: string };
  OrderReceipt: { orderId: string };
};
