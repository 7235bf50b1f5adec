import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";

import type { IconName } from "@/components/ui/Icon";
import type { AccountParamList } from "@/navigation/params/account";
import type { AdminParamList } from "@/navigation/params/admin";
import type { ChatParamList } from "@/navigation/params/chat";
import type { DriverParamList } from "@/navigation/params/driver";
import type { FoodParamList } from "@/navigation/params/food";
import type { MarketParamList } from "@/navigation/params/market";
import type { RidesParamList } from "@/navigation/params/rides";
import type { VendorParamList } from "@/navigation/params/vendor";

export type TabName =
  | "Home"
  | "Activity"
  | "Chats"
  | "Drive"
  | "Earnings"
  | "OrderBoard"
  | "MenuEditor"
  | "RestaurantProfile"
  | "Overview"
  | "LiveJobs"
  | "People"
  | "Account";

export type TabParamList = Record<TabName, undefined>;

export interface TabDefinition {
  name: TabName;
  component: ComponentType;
  labelKey: ParseKeys;
  icon: IconName;
  selectedIcon: IconName;
  /** Drawn on the icon's corner. */
  Badge?: ComponentType;
}

type EntryParamList = {
  Language: undefined;
  Phone: undefined;
  Code: { phone: string; resendAt: number };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = EntryParamList &
  AccountParamList &
  RidesParamList &
  FoodParamList &
  MarketParamList &
  ChatParamList &
  DriverParamList &
  VendorParamList &
  AdminParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}
