import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Coordinates, Place } from "@/api/generated";
import { PLACE_KIND_ICONS } from "@/components/places/placeIcons";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { StateView } from "@/components/ui/StateView";
import { usePlaceSearch } from "@/hooks/places/usePlaceQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { convertMatchToPlace } from "@/lib/places";

interface PlaceResultsProps {
  searchText: string;
  origin: Coordinates;
  onSelect: (place: Place) => void;
  onChooseOnMap: () => void;
}

export function PlaceResults({
  searchText,
  origin,
  onSelect,
  onChooseOnMap,
}: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, joinParts } = useFormatter();
  const search = usePlaceSearch(searchText, origin);

  if (search.data?.length === 0) {
    return (
      <StateView
        illustration="search"
        title={t("places.noResultsTitle")}
        message={t("places.noResultsMessage")}
        action={{ label: t("places.chooseOnMap"), icon: "map", onPress: onChooseOnMap }}
      />
    );
  }
  return (
    <QueryView query={search}>
      {(matches) =>
        matches.map((match) => (
          <ListRow
            key={`${match.label} ${match.lat} ${match.lng}`}
            tone="neutral"
            icon={PLACE_KIND_ICONS[match.kind]}
            title={match.label}
            subtitle={joinParts(
              ...new Set([match.locality !== match.label && match.locality, match.district]),
            )}
            trailing={
              match.distanceKm !== null && (
                <AppText variant="caption" color="textSecondary">
                  {formatDistance(match.distanceKm)}
                </AppText>
              )
            }
            hasChevron={false}
            onPress={() => onSelect(convertMatchToPlace(match))}
          />
        ))
      }
    </QueryView>
  );
}
