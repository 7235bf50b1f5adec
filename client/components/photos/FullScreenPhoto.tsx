import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { fitContainer, type Size } from "react-native-zoom-toolkit";

import { Column } from "@/components/ui/Layout";
import { StateView } from "@/components/ui/StateView";
import { useImageSource } from "@/hooks/photos/useImageSource";
import { useTheme } from "@/hooks/useTheme";

interface FullScreenPhotoProps {
  url: string;
  screenSize: Size<number>;
}

/** Takes the size of the fitted image, which the gallery uses as the bounds of a pan. */
export function FullScreenPhoto({ url, screenSize }: FullScreenPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = useImageSource(url);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <StateView
        illustration="gallery"
        title={t("common.errors.loadFailed")}
        message={t("market.photos.loadFailed")}
      />
    );
  }
  return (
    <Column justify="center" style={fitContainer(aspectRatio ?? 1, screenSize)}>
      {aspectRatio === undefined && (
        <ActivityIndicator size="large" color={colors.text} aria-label={t("common.loading")} />
      )}
      <Image
        accessible
        accessibilityLabel={t("market.photos.photo")}
        source={source}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}
