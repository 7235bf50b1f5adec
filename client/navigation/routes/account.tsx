import { Stack } from "@/navigation/Stack";
import type { TabDefinition } from "@/navigation/types";
import { AccountScreen } from "@/screens/account/AccountScreen";
import { EditProfileScreen } from "@/screens/account/EditProfileScreen";
import { SettingsScreen } from "@/screens/account/SettingsScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { NotificationsScreen } from "@/screens/home/NotificationsScreen";
import { CameraScreen } from "@/screens/photos/CameraScreen";
import { MapPickerScreen } from "@/screens/places/MapPickerScreen";
import { PlaceSearchScreen } from "@/screens/places/PlaceSearchScreen";
import { SavedPlaceFormScreen } from "@/screens/places/SavedPlaceFormScreen";
import { SavedPlacesScreen } from "@/screens/places/SavedPlacesScreen";
import { AboutScreen } from "@/screens/privacy/AboutScreen";
import { DataDeletionScreen } from "@/screens/privacy/DataDeletionScreen";

export const homeTab: TabDefinition = {
  name: "Home",
  component: HomeScreen,
  labelKey: "tabs.home",
  icon: "home-outline",
  selectedIcon: "home",
};

export const accountTab: TabDefinition = {
  name: "Account",
  component: AccountScreen,
  labelKey: "tabs.account",
  icon: "person-outline",
  selectedIcon: "person",
};

export const accountRoutes = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen name="SavedPlaceForm" component={SavedPlaceFormScreen} />
    <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
    <Stack.Screen name="MapPicker" component={MapPickerScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} />
  </>
);
