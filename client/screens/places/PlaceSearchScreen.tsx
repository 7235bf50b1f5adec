import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Place } from "@/api/generated";
import { PlaceResults } from "@/components/places/PlaceResults";
import { PlaceShortcuts } from "@/components/places/PlaceShortcuts";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { spacing } from "@/constants/theme";
import { useBrowsePlace } from "@/hooks/places/useBrowseLocation";
import type { ScreenProps } from "@/navigation/types";
import { placeResult } from "@/stores/screenResults";

export function PlaceSearchScreen({ navigation, route }: ScreenProps<"PlaceSearch">): ReactElement {
  const { t } = useTranslation();
  const browsePlace = useBrowsePlace();
  const { titleKey, origin = browsePlace } = route.params;
  const [searchText, setSearchText] = useState("");

  useEffect(
    () => navigation.addListener("beforeRemove", () => placeResult.submitValue(undefined)),
    [navigation],
  );

  function returnPlace(place: Place): void {
    placeResult.submitValue(place);
    navigation.goBack();
  }

  function openMapPicker(): void {
    navigation.navigate("MapPicker", { titleKey, origin });
  }

  return (
    <Screen header={<StackHeader title={t(titleKey)} />}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          placeholder={t("places.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        {searchText.trim() ? (
          <PlaceResults
            searchText={searchText}
            origin={origin}
            onSelect={returnPlace}
            onChooseOnMap={openMapPicker}
          />
        ) : (
          <PlaceShortcuts onSelect={returnPlace} onChooseOnMap={openMapPicker} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
