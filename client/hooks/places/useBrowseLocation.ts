import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { Place } from "@/api/generated";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import { useCurrentPlaceLookup } from "@/hooks/places/usePlaceQueries";
import { useLocale } from "@/hooks/useLocale";
import { usePermissions } from "@/hooks/usePermissions";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { useServices } from "@/hooks/useServices";
import { roundCoordinates } from "@/lib/places";
import { useBrowseLocationStore } from "@/stores/browseLocation";

/** The approximate place that restaurants and listings are sorted from. It is not an address. */
export function useBrowsePlace(): Place {
  const { regionName, regionCenter } = useServiceInfo();
  return useBrowseLocationStore((state) => state.place) ?? { label: regionName, ...regionCenter };
}

export function useBrowsePlacePicker(): () => Promise<void> {
  const pickPlace = usePlacePicker();
  return async () => {
    const place = await pickPlace({ titleKey: "places.browseTitle" });
    if (place) useBrowseLocationStore.setState({ place, chosenAt: Date.now() });
  };
}

const CHOSEN_PLACE_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** Moves the browse place to the phone's position on mount, unless the user chose one recently. */
export function useBrowsePlaceRefresh({ mayAskPermission }: { mayAskPermission: boolean }): void {
  const navigation = useNavigation();
  const locale = useLocale();
  const { permissions } = useServices();
  const { suggestPermission } = usePermissions();
  const { mutate: lookUpCurrentPlace } = useCurrentPlaceLookup();

  useEffect(() => {
    async function refreshPlace(mayAsk: boolean): Promise<void> {
      const isGranted = mayAsk
        ? await suggestPermission("location")
        : (await permissions.getStatus("location")) === "granted";
      if (!isGranted) return;
      lookUpCurrentPlace(undefined, {
        onSuccess: (match) => {
          const place = { label: match.locality || match.label, ...roundCoordinates(match) };
          if (!hasRecentChoice()) useBrowseLocationStore.setState({ place });
        },
      });
    }
    if (!hasRecentChoice()) void refreshPlace(mayAskPermission);
    // Another screen may have obtained the permission meanwhile.
    return navigation.addListener("focus", () => {
      if (!useBrowseLocationStore.getState().place) void refreshPlace(false);
    });
    // `locale` is a dependency because the server names the place in the current language.
  }, [locale, mayAskPermission, navigation, permissions, suggestPermission, lookUpCurrentPlace]);
}

function hasRecentChoice(): boolean {
  const { chosenAt } = useBrowseLocationStore.getState();
  return chosenAt !== null && Date.now() - chosenAt < CHOSEN_PLACE_LIFETIME_MS;
}
