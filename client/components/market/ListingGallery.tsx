import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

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
import { getThumbnailUrl } from "@/lib/listings";

const SCREEN_HEIGHT_FRACTION = 0.42;

export function ListingGallery({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, height } = useSafeAreaFrame();
  const isSavingData = useIsSavingData();
  const [currentIndex, setCurrentIndex] = useState(0);
  const { photoUrls } = listing;
  const illustration = CATEGORY_ILLUSTRATIONS[listing.category];
  // Platforms disagree on right-to-left scroll offsets, so a left-to-right pager is flipped instead.
  const mirrorStyle = useDirection() === "rtl" && styles.mirrored;

  if (photoUrls.length === 0) {
    return (
      <Column align="center" justify="center" style={styles.placeholder}>
        <Illustration name={illustration} size={104} />
      </Column>
    );
  }

  function openViewer(initialIndex: number): void {
    const urls = photoUrls.map((url, index) =>
      isSavingData && index !== initialIndex ? getThumbnailUrl(url) : url,
    );
    navigation.navigate("PhotoViewer", { urls, initialIndex });
  }

  return (
    <View>
      <View style={[styles.pager, mirrorStyle]}>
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
                url={getThumbnailUrl(url)}
                placeholder={illustration}
                style={[styles.photo, { width, height: height * SCREEN_HEIGHT_FRACTION }]}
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
  pager: { direction: "ltr" },
  mirrored: { transform: [{ scaleX: -1 }] },
  photo: { borderRadius: 0 },
  counter: { position: "absolute", end: spacing.lg, bottom: radii.card + spacing.md },
}));
