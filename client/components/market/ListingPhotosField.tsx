import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorMessage } from "@/api/errors";
import { ListingPhotoTile } from "@/components/market/ListingPhotoTile";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { chooseOption } from "@/components/ui/sheets/chooseOption";
import { MAX_LISTING_PHOTO_COUNT } from "@/constants/listings";
import { radii, spacing } from "@/constants/theme";
import type { ListingPhotos } from "@/hooks/market/useListingPhotos";
import { createThemedStyles } from "@/hooks/useTheme";
import type { FormPhoto } from "@/lib/listingForm";

export function ListingPhotosField({
  photos,
  errorMessage,
  uploadsByUri,
  addPhotos,
  removePhoto,
  makeCover,
  startUploads,
}: ListingPhotos): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const failedUpload = photos
    .map((photo) => uploadsByUri[photo.uri])
    .find((upload) => upload?.status === "failed");

  async function choosePhotoAction(photo: FormPhoto, index: number): Promise<void> {
    const coverOption = {
      value: "cover",
      title: t("market.photos.makeCover"),
      icon: "star",
    } as const;
    const removeOption = {
      value: "remove",
      title: t("photos.remove"),
      icon: "trash",
      tone: "danger",
    } as const;
    const action = await chooseOption<"cover" | "remove">({
      title: t("market.photos.numbered", { number: index + 1 }),
      options: index === 0 ? [removeOption] : [coverOption, removeOption],
    });
    if (action === "cover") makeCover(photo);
    if (action === "remove") removePhoto(photo);
  }

  return (
    <Field
      label={t("market.photos.label", { number: photos.length, limit: MAX_LISTING_PHOTO_COUNT })}
      hint={photos.length > 1 ? t("market.photos.coverHint") : undefined}
      error={failedUpload ? getErrorMessage(failedUpload.error) : errorMessage}
    >
      <Row wrap gap="sm">
        {photos.map((photo, index) => (
          <View key={photo.uri} style={styles.tile}>
            <ListingPhotoTile
              uri={photo.uri}
              index={index}
              upload={uploadsByUri[photo.uri]}
              onPress={() => choosePhotoAction(photo, index)}
              onRetry={startUploads}
              onRemove={() => removePhoto(photo)}
            />
          </View>
        ))}
        {photos.length < MAX_LISTING_PHOTO_COUNT && (
          <AppPressable onPress={addPhotos} style={[styles.tile, styles.addButton]}>
            <Icon name="camera-outline" size={28} color="primaryText" />
            <AppText variant="captionLabel" color="primaryText" align="center">
              {t("photos.add")}
            </AppText>
          </AppPressable>
        )}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: "31.4%", aspectRatio: 1 },
  addButton: {
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.photo,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primary,
  },
}));
