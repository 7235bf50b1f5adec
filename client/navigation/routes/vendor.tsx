import { NewOrdersBadge } from "@/components/vendor/NewOrdersBadge";
import { Stack } from "@/navigation/Stack";
import type { TabDefinition } from "@/navigation/types";
import { ApplicantMenuScreen } from "@/screens/vendor/ApplicantMenuScreen";
import { EditMenuItemScreen } from "@/screens/vendor/EditMenuItemScreen";
import { EditRestaurantScreen } from "@/screens/vendor/EditRestaurantScreen";
import { MenuEditorScreen } from "@/screens/vendor/MenuEditorScreen";
import { OrderBoardScreen } from "@/screens/vendor/OrderBoardScreen";
import { RestaurantProfileScreen } from "@/screens/vendor/RestaurantProfileScreen";
import { VendorApplicationScreen } from "@/screens/vendor/VendorApplicationScreen";
import { VendorOrderScreen } from "@/screens/vendor/VendorOrderScreen";

export const vendorTabs: TabDefinition[] = [
  {
    name: "OrderBoard",
    component: OrderBoardScreen,
    labelKey: "tabs.orders",
    icon: "receipt-outline",
    selectedIcon: "receipt",
    Badge: NewOrdersBadge,
  },
  {
    name: "MenuEditor",
    component: MenuEditorScreen,
    labelKey: "tabs.menu",
    icon: "restaurant-outline",
    selectedIcon: "restaurant",
  },
  {
    name: "RestaurantProfile",
    component: RestaurantProfileScreen,
    labelKey: "tabs.restaurant",
    icon: "storefront-outline",
    selectedIcon: "storefront",
  },
];

export const vendorRoutes = (
  <>
    <Stack.Screen name="VendorApplication" component={VendorApplicationScreen} />
    <Stack.Screen name="ApplicantMenu" component={ApplicantMenuScreen} />
    <Stack.Screen name="EditRestaurant" component={EditRestaurantScreen} />
    <Stack.Screen name="EditMenuItem" component={EditMenuItemScreen} />
    <Stack.Screen name="VendorOrder" component={VendorOrderScreen} />
  </>
);
