import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { PhotoPublic, PhotoPurpose } from "@/api/generated";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Photo } from "@/components/ui/Photo";
import { radii, spacing } from "@/constants/theme";
import { usePhotoUpload } from "@/hooks/photos/usePhotoUpload";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

interface PhotoFieldProps {
  label: string;
  purpose: PhotoPurpose;
  photoUrl: string | null | undefined;
  onUploaded: (photo: PhotoPublic) => void;
  /** Offers Remove, for an optional photo. */
  onRemove?: () => void;
  shape?: "wide" | "circle";
}

/** A form's single photo: picks, uploads with progress, and retries. */
export function PhotoField({
  label,
  purpose,
  photoUrl,
  onUploaded,
  onRemove,
  shape = "wide",
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = usePhotoUpload(purpose, onUploaded);
  const url = upload.localUri ?? photoUrl;
  const isUploading = upload.progress !== undefined;

  function removePhoto(): void {
    upload.clearPhoto();
    onRemove?.();
  }

  return (
    <Column gap="xs">
      <AppPressable
        aria-label={label}
        onPress={isUploading ? undefined : upload.pickPhoto}
        style={shape === "circle" && styles.centered}
      >
        <Photo url={url} style={[styles[shape], !url && styles.empty]}>
          {!url && <Icon name="camera-outline" size={28} color="primaryText" />}
          {!url && (
            <AppText variant="captionLabel" color="primaryText" align="center">
              {label}
            </AppText>
          )}
          {upload.progress !== undefined && <UploadProgress progress={upload.progress} />}
        </Photo>
      </AppPressable>
      {upload.errorMessage ? (
        <Notice
          tone="danger"
          message={upload.errorMessage}
          action={{ label: t("common.actions.retry"), onPress: upload.retryUpload }}
        />
      ) : null}
      {onRemove && url && !isUploading ? (
        <Button
          variant="dangerLink"
          size="compact"
          label={t("photos.remove")}
          onPress={removePhoto}
        />
      ) : null}
    </Column>
  );
}

/** Covers a `Photo` while it uploads. */
export function UploadProgress({ progress }: { progress: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column
      gap="xs"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <ActivityIndicator color={colors.onBrand} />
      <AppText variant="captionLabel" color="onBrand">{`${Math.round(progress * 100)}%`}</AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignSelf: "center" },
  wide: { height: 160 },
  circle: { width: 120, height: 120, borderRadius: radii.pill },
  empty: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  scrim: { backgroundColor: colors.scrim },
}));
