import { StackActions, useNavigation } from "@react-navigation/native";

import type { TabParamList } from "@/navigation/types";
import type { NotificationLink } from "@/services/types";
import { type AppMode, setAppMode } from "@/stores/session";

/** Returns a function that opens the screen that a notification is about. */
export function useNotificationNavigation(): (link: NotificationLink) => void {
  const navigation = useNavigation();

  function openModeTab(mode: AppMode, screen: keyof TabParamList): void {
    setAppMode(mode);
    navigation.dispatch(StackActions.popTo("Tabs", { screen }));
  }

  return ({ target, targetId }) => {
    const id = targetId ?? "";
    switch (target) {
      case "ride":
        return navigation.navigate("RideTracking", { rideId: id }, { pop: true });
      case "order":
        return navigation.navigate("OrderTracking", { orderId: id }, { pop: true });
      case "thread":
        return navigation.navigate("Thread", { threadId: id });
      case "listing":
        return navigation.navigate("Listing", { listingId: id });
      case "driver_offer":
      case "driver_home":
        return openModeTab("driver", "Drive");
      case "vendor_orders":
        return openModeTab("vendor", "OrderBoard");
      case "driver_application":
        return navigation.navigate("DriverApplication");
      case "vendor_application":
        return navigation.navigate("VendorApplication");
      case "deletion_requests":
        return navigation.navigate("DeletionRequests");
      case "settings":
        return navigation.navigate("Settings");
    }
  };
}
