import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SavedPlaceKind, SavedPlacePublic } from "@/api/generated";
import { SAVED_PLACE_ICONS } from "@/components/places/placeIcons";
import { SavedPlaceRow } from "@/components/places/SavedPlaceRow";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { StateView } from "@/components/ui/StateView";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import { useDeleteSavedPlace, useSavedPlaces } from "@/hooks/places/useSavedPlaces";
import { getSavedPlaceName } from "@/lib/places";
import type { ScreenProps } from "@/navigation/types";

export function SavedPlacesScreen({ navigation }: ScreenProps<"SavedPlaces">): ReactElement {
  const { t } = useTranslation();
  const query = useSavedPlaces();
  const deletion = useDeleteSavedPlace();
  const pickPlace = usePlacePicker();

  async function addPlace(kind: SavedPlaceKind): Promise<void> {
    const place = await pickPlace({ titleKey: `places.saved.add.${kind}` });
    if (place) navigation.navigate("SavedPlaceForm", { kind, place, name: null });
  }

  async function confirmDeletion(saved: SavedPlacePublic): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("places.saved.deleteTitle", { name: getSavedPlaceName(t, saved) }),
      message: t("places.saved.deleteMessage"),
      confirmLabel: t("common.actions.delete"),
    });
    if (isConfirmed) deletion.mutate(saved.id);
  }

  return (
    <ScrollScreen header={<StackHeader title={t("places.saved.title")} />}>
      <QueryView query={query}>
        {(savedPlaces) => (
          <Column gap="xl">
            {savedPlaces.length === 0 ? (
              <StateView
                illustration="house"
                title={t("places.saved.emptyTitle")}
                message={t("places.saved.emptyMessage")}
              />
            ) : (
              <RowGroup>
                {savedPlaces.map((saved) => (
                  <Row key={saved.id} gap="xs">
                    <Column flex>
                      <SavedPlaceRow
                        savedPlace={saved}
                        onPress={() => navigation.navigate("SavedPlaceForm", saved)}
                      />
                    </Column>
                    <IconButton
                      icon="trash-outline"
                      label={t("common.actions.delete")}
                      disabled={deletion.isPending}
                      onPress={() => confirmDeletion(saved)}
                    />
                  </Row>
                ))}
              </RowGroup>
            )}
            <RowGroup>
              {listAvailableKinds(savedPlaces).map((kind) => (
                <ListRow
                  key={kind}
                  tone="neutral"
                  icon={SAVED_PLACE_ICONS[kind]}
                  title={t(`places.saved.add.${kind}`)}
                  onPress={() => addPlace(kind)}
                />
              ))}
            </RowGroup>
          </Column>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function listAvailableKinds(savedPlaces: SavedPlacePublic[]): SavedPlaceKind[] {
  const uniqueKinds: SavedPlaceKind[] = ["home", "work"];
  return [
    ...uniqueKinds.filter((kind) => savedPlaces.every((saved) => saved.kind !== kind)),
    "other",
  ];
}
