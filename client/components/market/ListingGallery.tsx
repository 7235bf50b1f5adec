import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type LayoutChangeEvent,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import type { ListingPublic } from "@/api/generated";
import { PhotoCounter } from "@/components/photos/PhotoCounter";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { CATEGORY_ILLUSTRATIONS } from "@/constants/listings";
import { radii, spacing } from "@/constants/theme";
import { useIsSavingData } from "@/hooks/useConnection";
import { useDirection } from "@/hooks/useLocale";
import { createThemedStyles } from "@/hooks/useTheme";

const PHOTO_ASPECT_RATIO = 1.15;

export function ListingGallery({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const isSavingData = useIsSavingData();
  const [currentIndex, setCurrentIndex] = useState(0);
  const { photoUrls, thumbnailUrls } = listing;
  const illustration = CATEGORY_ILLUSTRATIONS[listing.category];
  // Platforms disagree on right-to-left scroll offsets, so a left-to-right pager is mirrored instead.
  const mirrorStyle = useDirection() === "rtl" && styles.mirrored;

  if (photoUrls.length === 0) {
    return (
      <Column align="center" justify="center" style={styles.placeholder}>
        <Illustration name={illustration} size={104} />
      </Column>
    );
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen can report a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  function openViewer(initialIndex: number): void {
    const urls = photoUrls.map((url, index) =>
      isSavingData && index !== initialIndex ? (thumbnailUrls[index] ?? url) : url,
    );
    navigation.navigate("PhotoViewer", { urls, initialIndex });
  }

  return (
    <View onLayout={handleLayout}>
      <View style={[{ direction: "ltr" }, mirrorStyle]}>
        <ScrollView
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {photoUrls.map((url, index) => (
            <Pressable
              key={url}
              role="button"
              aria-label={t("market.photos.numbered", { number: index + 1 })}
              onPress={() => openViewer(index)}
              style={mirrorStyle}
            >
              <Photo
                url={thumbnailUrls[index]}
                placeholder={illustration}
                style={[styles.photo, { width, height: width / PHOTO_ASPECT_RATIO }]}
              >
                {!isSavingData && index <= currentIndex && (
                  <Photo url={url} style={[StyleSheet.absoluteFill, styles.photo]} />
                )}
              </Photo>
            </Pressable>
          ))}
        </ScrollView>
      </View>
      <View style={styles.counter}>
        <PhotoCounter index={currentIndex} photoCount={photoUrls.length} />
      </View>
    </View>
  );
}

// The details panel overlaps the gallery's bottom edge by `radii.card`.
const useStyles = createThemedStyles((colors) => ({
  placeholder: { height: 220, paddingBottom: radii.card, backgroundColor: colors.primaryTint },
  mirrored: { transform: [{ scaleX: -1 }] },
  photo: { borderRadius: 0 },
  counter: { position: "absolute", end: spacing.lg, bottom: radii.card + spacing.md },
}));
