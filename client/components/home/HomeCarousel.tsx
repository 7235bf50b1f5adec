import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import type { IllustrationName } from "@/constants/illustrations";
import { spacing } from "@/constants/theme";

export const CAROUSEL_ITEM_COUNT = 6;
const PHOTO_HEIGHT = 96;

export interface CarouselItem {
  id: string;
  title: string;
  subtitle: string;
  photoUrl: string | null;
  placeholder: IllustrationName;
  onPress: () => void;
}

interface HomeCarouselProps {
  title: string;
  items: CarouselItem[] | undefined;
  isLoading: boolean;
  onSeeAll: () => void;
}

/** A row of suggestions. It is left out when there are none: the tiles lead to the full lists. */
export function HomeCarousel({
  title,
  items = [],
  isLoading,
  onSeeAll,
}: HomeCarouselProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isLoading && items.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={title}
        action={{ label: t("common.actions.seeAll"), onPress: onSeeAll }}
      />
      {isLoading && (
        <Skeleton>
          <Row>
            <SkeletonBlock height={PHOTO_HEIGHT} radius="photo" />
            <SkeletonBlock height={PHOTO_HEIGHT} radius="photo" />
          </Row>
          <SkeletonBlock height={16} width="35%" />
        </Skeleton>
      )}
      <HorizontalScroll gap="md">
        {items.map((item) => (
          <AppPressable key={item.id} onPress={item.onPress} style={styles.card}>
            <Photo url={item.photoUrl} placeholder={item.placeholder} style={styles.photo} />
            <AppText variant="smallLabel" numberOfLines={1}>
              {item.title}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {item.subtitle}
            </AppText>
          </AppPressable>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: 156 },
  photo: { height: PHOTO_HEIGHT, marginBottom: spacing.xs },
});
