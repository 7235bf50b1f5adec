import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UploadProgress } from "@/components/photos/PhotoField";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Circle } from "@/components/ui/Circle";
import { Icon } from "@/components/ui/Icon";
import { Photo } from "@/components/ui/Photo";
import { sizes, spacing } from "@/constants/theme";
import type { UploadState } from "@/hooks/market/useListingPhotos";
import { createThemedStyles } from "@/hooks/useTheme";

interface ListingPhotoTileProps {
  uri: string;
  index: number;
  upload: UploadState | undefined;
  onPress: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function ListingPhotoTile({
  uri,
  index,
  upload,
  onPress,
  onRetry,
  onRemove,
}: ListingPhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  return (
    <Photo url={uri} placeholder="gallery" style={StyleSheet.absoluteFill}>
      <AppPressable
        aria-label={t("market.photos.numbered", { number })}
        aria-busy={upload?.status === "uploading"}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        {upload?.status === "uploading" && <UploadProgress progress={upload.progress} />}
        {index === 0 && !upload && (
          <View style={styles.coverBadge}>
            <Badge tone="overlay" label={t("market.photos.cover")} />
          </View>
        )}
      </AppPressable>
      {upload?.status === "failed" && (
        <AppPressable onPress={onRetry} style={[StyleSheet.absoluteFill, styles.retryButton]}>
          <Icon name="refresh" size={24} color="onBrand" />
          <AppText variant="captionLabel" color="onBrand" align="center">
            {t("common.actions.retry")}
          </AppText>
        </AppPressable>
      )}
      <AppPressable
        aria-label={t("market.photos.removeNumbered", { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <Circle size={26} color="scrim">
          <Icon name="close" size={16} color="onBrand" />
        </Circle>
      </AppPressable>
    </Photo>
  );
}

const useStyles = createThemedStyles((colors) => ({
  coverBadge: { position: "absolute", start: spacing.xs, bottom: spacing.xs },
  retryButton: { alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
  removeButton: {
    position: "absolute",
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
}));
