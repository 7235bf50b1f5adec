import { Stack } from "@/navigation/Stack";
import type { TabDefinition } from "@/navigation/types";
import { ActivityScreen } from "@/screens/activity/ActivityScreen";
import { RideReceiptScreen } from "@/screens/rides/RideReceiptScreen";
import { RideRequestScreen } from "@/screens/rides/RideRequestScreen";
import { RideTrackingScreen } from "@/screens/rides/RideTrackingScreen";

export const activityTabs: TabDefinition[] = [
  {
    name: "Activity",
    component: ActivityScreen,
    labelKey: "tabs.activity",
    icon: "receipt-outline",
    selectedIcon: "receipt",
  },
];

export const ridesRoutes = (
  <>
    <Stack.Screen name="RideRequest" component={RideRequestScreen} />
    <Stack.Screen name="RideTracking" component={RideTrackingScreen} />
    <Stack.Screen name="RideReceipt" component={RideReceiptScreen} />
  </>
);
