import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { useAppMode } from "@/hooks/account/useAppMode";
import { accountTab, homeTab } from "@/navigation/routes/account";
import { adminTabs } from "@/navigation/routes/admin";
import { chatTabs } from "@/navigation/routes/chat";
import { driverTabs } from "@/navigation/routes/driver";
import { activityTabs } from "@/navigation/routes/rides";
import { vendorTabs } from "@/navigation/routes/vendor";
import { TabBar } from "@/navigation/TabBar";
import type { TabDefinition, TabParamList } from "@/navigation/types";
import type { AppMode } from "@/stores/session";

const Tab = createBottomTabNavigator<TabParamList>();

const TABS_BY_MODE: Record<AppMode, TabDefinition[]> = {
  customer: [homeTab, ...activityTabs, ...chatTabs, accountTab],
  driver: [...driverTabs, accountTab],
  vendor: [...vendorTabs, accountTab],
  admin: [...adminTabs, accountTab],
};

export function ModeTabs(): ReactElement {
  const mode = useAppMode();
  const tabs = TABS_BY_MODE[mode];
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        // A new navigationKey resets the Account tab too, so a new mode opens on its first tab.
        <Tab.Screen key={name} navigationKey={mode} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
