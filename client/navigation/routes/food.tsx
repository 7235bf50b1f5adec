import { Stack } from "@/navigation/Stack";
import { CheckoutScreen } from "@/screens/food/CheckoutScreen";
import { MenuScreen } from "@/screens/food/MenuScreen";
import { OrderReceiptScreen } from "@/screens/food/OrderReceiptScreen";
import { OrderTrackingScreen } from "@/screens/food/OrderTrackingScreen";
import { RestaurantsScreen } from "@/screens/food/RestaurantsScreen";

export const foodRoutes = (
  <>
    <Stack.Screen name="Restaurants" component={RestaurantsScreen} />
    <Stack.Screen name="Menu" component={MenuScreen} />
    <Stack.Screen name="Checkout" component={CheckoutScreen} />
    <Stack.Screen name="OrderTracking" component={OrderTrackingScreen} />
    <Stack.Screen name="OrderReceipt" component={OrderReceiptScreen} />
  </>
);
