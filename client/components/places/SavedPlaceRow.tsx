import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SavedPlacePublic } from "@/api/generated";
import { SAVED_PLACE_ICONS } from "@/components/places/placeIcons";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatter } from "@/hooks/useFormatter";
import { getSavedPlaceName } from "@/lib/places";

interface SavedPlaceRowProps {
  savedPlace: SavedPlacePublic;
  onPress: () => void;
}

export function SavedPlaceRow({ savedPlace, onPress }: SavedPlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  return (
    <ListRow
      icon={SAVED_PLACE_ICONS[savedPlace.kind]}
      title={getSavedPlaceName(t, savedPlace)}
      subtitle={joinParts(savedPlace.place.label, savedPlace.place.note)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
