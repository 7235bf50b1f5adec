import { Stack } from "@/navigation/Stack";
import type { TabDefinition } from "@/navigation/types";
import { AdminDriverScreen } from "@/screens/admin/AdminDriverScreen";
import { AdminDriversScreen } from "@/screens/admin/AdminDriversScreen";
import { AdminOrderScreen } from "@/screens/admin/AdminOrderScreen";
import { AdminReportsScreen } from "@/screens/admin/AdminReportsScreen";
import { AdminRestaurantScreen } from "@/screens/admin/AdminRestaurantScreen";
import { AdminRestaurantsScreen } from "@/screens/admin/AdminRestaurantsScreen";
import { AdminRideScreen } from "@/screens/admin/AdminRideScreen";
import { AdminUserListingsScreen } from "@/screens/admin/AdminUserListingsScreen";
import { AdminUserScreen } from "@/screens/admin/AdminUserScreen";
import { AuditLogScreen } from "@/screens/admin/AuditLogScreen";
import { DeletionRequestsScreen } from "@/screens/admin/DeletionRequestsScreen";
import { FareRuleFormScreen } from "@/screens/admin/FareRuleFormScreen";
import { FareRulesScreen } from "@/screens/admin/FareRulesScreen";
import { LiveJobsScreen } from "@/screens/admin/LiveJobsScreen";
import { OverviewScreen } from "@/screens/admin/OverviewScreen";
import { PeopleScreen } from "@/screens/admin/PeopleScreen";

export const adminTabs: TabDefinition[] = [
  {
    name: "Overview",
    component: OverviewScreen,
    labelKey: "tabs.overview",
    icon: "grid-outline",
    selectedIcon: "grid",
  },
  {
    name: "LiveJobs",
    component: LiveJobsScreen,
    labelKey: "tabs.live",
    icon: "pulse-outline",
    selectedIcon: "pulse",
  },
  {
    name: "People",
    component: PeopleScreen,
    labelKey: "tabs.people",
    icon: "people-outline",
    selectedIcon: "people",
  },
];

export const adminRoutes = (
  <>
    <Stack.Screen name="AdminDrivers" component={AdminDriversScreen} />
    <Stack.Screen name="AdminDriver" component={AdminDriverScreen} />
    <Stack.Screen name="AdminRestaurants" component={AdminRestaurantsScreen} />
    <Stack.Screen name="AdminRestaurant" component={AdminRestaurantScreen} />
    <Stack.Screen name="AdminRide" component={AdminRideScreen} />
    <Stack.Screen name="AdminOrder" component={AdminOrderScreen} />
    <Stack.Screen name="AdminUser" component={AdminUserScreen} />
    <Stack.Screen name="AdminUserListings" component={AdminUserListingsScreen} />
    <Stack.Screen name="AdminReports" component={AdminReportsScreen} />
    <Stack.Screen name="FareRules" component={FareRulesScreen} />
    <Stack.Screen name="FareRuleForm" component={FareRuleFormScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </>
);
