import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/api/errors";
import type { PlaceMatch } from "@/api/generated";
import { AppMap } from "@/components/map/AppMap";
import { MapScreen } from "@/components/map/MapScreen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { BackButton } from "@/components/ui/ScreenHeader";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useReverseGeocode } from "@/hooks/places/usePlaceQueries";
import { convertMatchToPlace } from "@/lib/places";
import type { ScreenProps } from "@/navigation/types";
import { placeResult } from "@/stores/screenResults";

const PIN_SIZE = 44;
// This screen always sits on top of PlaceSearch, and a confirmed place closes both.
const PICKER_SCREEN_COUNT = 2;

export function MapPickerScreen({ navigation, route }: ScreenProps<"MapPicker">): ReactElement {
  const { t } = useTranslation();
  const { titleKey, origin } = route.params;
  const focusPoints = useMemo(() => [origin], [origin]);
  const [center, setCenter] = useState(origin);
  const { data: match, error, refetch } = useReverseGeocode(center);

  function returnPlace(confirmedMatch: PlaceMatch): void {
    placeResult.submitValue(convertMatchToPlace(confirmedMatch));
    navigation.pop(PICKER_SCREEN_COUNT);
  }

  return (
    <MapScreen
      map={
        <>
          <AppMap focusPoints={focusPoints} onCenterChange={setCenter} />
          <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.pin]}>
            <Icon name="location" size={PIN_SIZE} color="primary" />
          </Column>
        </>
      }
      topControls={<BackButton isFloating />}
      footer={
        <Button
          label={t("places.confirm")}
          disabled={!match}
          onPress={() => match && returnPlace(match)}
        />
      }
    >
      <View>
        <AppText role="heading" variant="title">
          {t(titleKey)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t("places.moveMap")}
        </AppText>
      </View>
      <View style={styles.address}>
        {match && <ListRow icon="location" title={match.label} subtitle={match.locality} />}
        {!match && error && (
          <Notice
            message={getErrorMessage(error)}
            action={{ label: t("common.actions.retry"), onPress: refetch }}
          />
        )}
        {!match && !error && <RowsSkeleton rowCount={1} />}
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  // The padding puts the pin's tip, not its middle, on the map's centre.
  pin: { paddingBottom: PIN_SIZE, pointerEvents: "none" },
  // A fixed height: a change in the map's size would move its camera back to `origin`.
  address: { height: 96, justifyContent: "center" },
});
