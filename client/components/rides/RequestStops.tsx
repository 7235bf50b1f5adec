import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Place, RideOptionPublic } from "@/api/generated";
import { TripStops } from "@/components/jobs/TripStops";
import { SAVED_PLACE_ICONS } from "@/components/places/placeIcons";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { Notice } from "@/components/ui/Notice";
import { promptForText } from "@/components/ui/sheets/promptForText";
import { useSavedPlaces } from "@/hooks/places/useSavedPlaces";
import type { TripDraft } from "@/hooks/rides/useTripDraft";
import { useFormatter } from "@/hooks/useFormatter";
import { getSavedPlaceName } from "@/lib/places";

interface RequestStopsProps {
  draft: TripDraft;
  option: RideOptionPublic | undefined;
}

export function RequestStops({ draft, option }: RequestStopsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, joinParts } = useFormatter();
  const { pickup, dropoff } = draft;
  const tripParts = option
    ? [formatDistance(option.distanceKm), formatDuration(option.durationMin)]
    : [t("jobs.dropoff")];
  return (
    <>
      <TripStops
        pickup={{
          title:
            pickup?.label ??
            t(draft.isLocating ? "rides.request.locating" : "rides.request.whereFrom"),
          subtitle: pickup?.note || t("jobs.pickup"),
          onPress: draft.choosePickup,
          trailing: pickup && <LandmarkButton pickup={pickup} onChange={draft.setPickup} />,
        }}
        dropoff={{
          title: dropoff?.label ?? t("home.whereTo"),
          subtitle: joinParts(...tripParts, dropoff?.note),
          onPress: draft.chooseDropoff,
        }}
      />
      {draft.locationErrorMessage && (
        <Notice icon="location" message={draft.locationErrorMessage} />
      )}
      {!dropoff && <SavedDestinations onSelect={draft.setDropoff} />}
    </>
  );
}

interface LandmarkButtonProps {
  pickup: Place;
  onChange: (pickup: Place) => void;
}

function LandmarkButton({ pickup, onChange }: LandmarkButtonProps): ReactElement {
  const { t } = useTranslation();

  function editLandmark(): void {
    void promptForText({
      title: t("rides.request.landmarkTitle"),
      message: t("rides.request.landmarkMessage"),
      fieldLabel: t("places.landmark"),
      submitLabel: t("common.actions.save"),
      initialText: pickup.note,
      isOptional: true,
      onSubmit: (note) => onChange({ ...pickup, note }),
    });
  }

  return (
    <Button
      variant="link"
      size="compact"
      icon={pickup.note ? "create-outline" : "add"}
      label={t("places.landmark")}
      onPress={editLandmark}
    />
  );
}

function SavedDestinations({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: savedPlaces } = useSavedPlaces();
  if (!savedPlaces?.length) return null;
  return (
    <HorizontalScroll>
      {savedPlaces.map((saved) => (
        <Chip
          key={saved.id}
          icon={SAVED_PLACE_ICONS[saved.kind]}
          label={getSavedPlaceName(t, saved)}
          onPress={() => onSelect(saved.place)}
        />
      ))}
    </HorizontalScroll>
  );
}
