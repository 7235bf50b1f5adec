export type FoodParamList = {
  Restaurants: undefined;
  Menu: { restaurantId: string };
  Checkout: undefined;
  OrderTracking: { orderId: string };
  OrderReceipt: { orderId: string };
};
