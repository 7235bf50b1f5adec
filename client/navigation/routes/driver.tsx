import { Stack } from "@/navigation/Stack";
import type { TabDefinition } from "@/navigation/types";
import { DriverApplicationFormScreen } from "@/screens/driver/DriverApplicationFormScreen";
import { DriverApplicationScreen } from "@/screens/driver/DriverApplicationScreen";
import { DriveScreen } from "@/screens/driver/DriveScreen";
import { EarningDetailsScreen } from "@/screens/driver/EarningDetailsScreen";
import { EarningsScreen } from "@/screens/driver/EarningsScreen";

export const driverTabs: TabDefinition[] = [
  {
    name: "Drive",
    component: DriveScreen,
    labelKey: "tabs.drive",
    icon: "navigate-outline",
    selectedIcon: "navigate",
  },
  {
    name: "Earnings",
    component: EarningsScreen,
    labelKey: "tabs.earnings",
    icon: "wallet-outline",
    selectedIcon: "wallet",
  },
];

export const driverRoutes = (
  <>
    <Stack.Screen name="DriverApplication" component={DriverApplicationScreen} />
    <Stack.Screen name="DriverApplicationForm" component={DriverApplicationFormScreen} />
    <Stack.Screen name="EarningDetails" component={EarningDetailsScreen} />
  </>
);
