import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { Place } from "@/api/generated";
import { SavedPlaceRow } from "@/components/places/SavedPlaceRow";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/SectionHeader";
import {
  getLookupErrorMessage,
  useCurrentPlaceLookup,
  useRecentPlaces,
} from "@/hooks/places/usePlaceQueries";
import { useSavedPlaces } from "@/hooks/places/useSavedPlaces";
import { usePermissions } from "@/hooks/usePermissions";
import { convertMatchToPlace } from "@/lib/places";

interface PlaceShortcutsProps {
  onSelect: (place: Place) => void;
  onChooseOnMap: () => void;
}

export function PlaceShortcuts({ onSelect, onChooseOnMap }: PlaceShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const { requirePermission } = usePermissions();
  const lookup = useCurrentPlaceLookup();
  const { data: savedPlaces = [] } = useSavedPlaces();
  const { data: recentPlaces = [] } = useRecentPlaces();

  async function selectCurrentPlace(): Promise<void> {
    const outcome = await requirePermission("location", {
      alternativeLabel: t("places.typeAddress"),
    });
    if (outcome !== "granted") return;
    lookup.mutate(undefined, { onSuccess: (match) => onSelect(convertMatchToPlace(match)) });
  }

  return (
    <Column gap="md">
      <View>
        <ListRow
          icon="locate"
          title={t("places.currentLocation")}
          trailing={lookup.isPending && <ActivityIndicator />}
          hasChevron={false}
          onPress={selectCurrentPlace}
        />
        {lookup.error && <Notice message={getLookupErrorMessage(lookup.error)} />}
        <ListRow icon="map" title={t("places.chooseOnMap")} onPress={onChooseOnMap} />
      </View>
      {savedPlaces.length > 0 && (
        <View>
          <SectionHeader title={t("places.saved.title")} />
          {savedPlaces.map((saved) => (
            <SavedPlaceRow
              key={saved.id}
              savedPlace={saved}
              onPress={() => onSelect(saved.place)}
            />
          ))}
        </View>
      )}
      {recentPlaces.length > 0 && (
        <View>
          <SectionHeader title={t("places.recent")} />
          {recentPlaces.map((place) => (
            <ListRow
              key={`${place.label} ${place.lat} ${place.lng}`}
              tone="neutral"
              icon="time"
              title={place.label}
              subtitle={place.note}
              hasChevron={false}
              onPress={() => onSelect(place)}
            />
          ))}
        </View>
      )}
    </Column>
  );
}
