import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Place } from "@/api/generated";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import { getLookupErrorMessage, useCurrentPlaceLookup } from "@/hooks/places/usePlaceQueries";
import { usePermissions } from "@/hooks/usePermissions";
import { convertMatchToPlace } from "@/lib/places";

interface TripStops {
  pickup?: Place;
  dropoff?: Place;
}

export interface TripDraft extends TripStops {
  isLocating: boolean;
  /** Why the phone's position did not become the pickup. */
  locationErrorMessage?: string;
  setPickup: (place: Place) => void;
  setDropoff: (place: Place) => void;
  choosePickup: () => Promise<void>;
  chooseDropoff: () => Promise<void>;
  locatePickup: () => Promise<void>;
}

/** The stops of a ride request. The pickup is the phone's position until the user chooses one. */
export function useTripDraft(initialStops: TripStops = {}): TripDraft {
  const { t } = useTranslation();
  const pickPlace = usePlacePicker();
  const { requirePermission, suggestPermission } = usePermissions();
  const { mutate: lookUpCurrentPlace, ...lookup } = useCurrentPlaceLookup();
  const [chosenPickup, setPickup] = useState(initialStops.pickup);
  const [dropoff, setDropoff] = useState(initialStops.dropoff);
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const pickup = chosenPickup ?? (lookup.data && convertMatchToPlace(lookup.data));
  const hasInitialPickup = initialStops.pickup !== undefined;

  useEffect(() => {
    if (hasInitialPickup) return;
    void suggestPermission("location").then((isGranted) =>
      isGranted ? lookUpCurrentPlace() : setIsLocationDenied(true),
    );
  }, [hasInitialPickup, suggestPermission, lookUpCurrentPlace]);

  async function choosePickup(): Promise<void> {
    const place = await pickPlace({ titleKey: "jobs.pickup", origin: pickup });
    if (place) setPickup(place);
  }

  async function chooseDropoff(): Promise<void> {
    const place = await pickPlace({ titleKey: "home.whereTo", origin: pickup });
    if (place) setDropoff(place);
  }

  async function locatePickup(): Promise<void> {
    const outcome = await requirePermission("location", {
      alternativeLabel: t("places.typeAddress"),
    });
    if (outcome === "alternative") await choosePickup();
    if (outcome !== "granted") return;
    setIsLocationDenied(false);
    setPickup(undefined);
    lookUpCurrentPlace();
  }

  function getLocationErrorMessage(): string | undefined {
    if (lookup.error) return getLookupErrorMessage(lookup.error);
    return isLocationDenied ? t("rides.request.locationDenied") : undefined;
  }

  return {
    pickup,
    dropoff,
    isLocating: !pickup && lookup.isPending,
    locationErrorMessage: pickup ? undefined : getLocationErrorMessage(),
    setPickup,
    setDropoff,
    choosePickup,
    chooseDropoff,
    locatePickup,
  };
}
