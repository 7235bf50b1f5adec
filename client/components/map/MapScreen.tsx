import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { useSafeAreaPadding } from "@/components/ui/Screen";
import { radii, shadows, spacing } from "@/constants/theme";
import { useIsSavingData } from "@/hooks/useConnection";
import { createThemedStyles } from "@/hooks/useTheme";

interface MapScreenProps {
  map: ReactNode;
  /** Controls along the top of the map. */
  topControls: ReactNode;
  /** A control in the map's bottom corner. */
  cornerControl?: ReactNode;
  /** Replaces the map while data saver is on, until the user asks for the map. */
  dataSaverCard?: ReactNode;
  /** The panel's main action, which stays visible when the rest of the panel scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A map with a rounded panel over its lower edge. */
export function MapScreen({
  map,
  topControls,
  cornerControl,
  dataSaverCard,
  footer,
  children,
}: MapScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { paddingTop, paddingBottom } = useSafeAreaPadding();
  const [isMapRequested, setIsMapRequested] = useState(false);
  const isMapHidden = useIsSavingData() && dataSaverCard !== undefined && !isMapRequested;

  return (
    <View style={styles.screen}>
      <View style={[styles.mapArea, { paddingTop }]}>
        {!isMapHidden && <View style={StyleSheet.absoluteFill}>{map}</View>}
        <Row justify="space-between" style={styles.topControls}>
          {topControls}
        </Row>
        <OfflineBanner />
        {isMapHidden ? (
          <>
            <ScrollView contentContainerStyle={styles.dataSaver}>{dataSaverCard}</ScrollView>
            <Button
              variant="link"
              size="compact"
              icon="map-outline"
              label={t("places.showMap")}
              onPress={() => setIsMapRequested(true)}
            />
          </>
        ) : (
          <View style={styles.cornerControl}>{cornerControl}</View>
        )}
      </View>
      <View style={[styles.panel, { paddingBottom: paddingBottom + spacing.lg }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
          {children}
        </ScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The map ends just under the panel's corners, so its camera needs no padding for the panel.
  mapArea: { flex: 1, marginBottom: -radii.sheet, paddingBottom: radii.sheet },
  topControls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: "box-none",
  },
  cornerControl: { position: "absolute", end: spacing.lg, bottom: radii.sheet + spacing.lg },
  dataSaver: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  panel: {
    maxHeight: "76%",
    paddingTop: spacing.xl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  panelContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
