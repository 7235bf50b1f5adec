import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery, type Size } from "react-native-zoom-toolkit";

import { FullScreenPhoto } from "@/components/photos/FullScreenPhoto";
import { PhotoCounter } from "@/components/photos/PhotoCounter";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { darkColors, spacing } from "@/constants/theme";
import { useDirection } from "@/hooks/useLocale";
import { DARK_THEME, ThemeContext } from "@/hooks/useTheme";
import type { ScreenProps } from "@/navigation/types";

// Only the visible photo and its two neighbours are downloaded.
const MOUNTED_PHOTO_COUNT = 3;

export function PhotoViewerScreen({ navigation, route }: ScreenProps<"PhotoViewer">): ReactElement {
  const { t } = useTranslation();
  const { urls, initialIndex = 0 } = route.params;
  const insets = useSafeAreaInsets();
  const direction = useDirection();
  const [index, setIndex] = useState(initialIndex);
  const [screenSize, setScreenSize] = useState<Size<number>>(useWindowDimensions());

  return (
    <ThemeContext value={DARK_THEME}>
      <View onLayout={({ nativeEvent }) => setScreenSize(nativeEvent.layout)} style={styles.screen}>
        <LightStatusBar />
        <Gallery
          // A mounted gallery keeps stale photo offsets when `rtl` changes.
          key={direction}
          data={urls}
          renderItem={(url) => <FullScreenPhoto url={url} screenSize={screenSize} />}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PHOTO_COUNT}
          gap={spacing.lg}
          rtl={direction === "rtl"}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
        />
        <Row justify="space-between" style={[styles.controls, { top: insets.top + spacing.sm }]}>
          <IconButton
            variant="floating"
            icon="close"
            label={t("common.actions.close")}
            onPress={navigation.goBack}
          />
          <PhotoCounter index={index} photoCount={urls.length} />
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  controls: { position: "absolute", start: spacing.lg, end: spacing.lg, pointerEvents: "box-none" },
});
