import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { queryClient } from "@/api/queryClient";
import { ActiveJobBanners } from "@/components/activity/ActiveJobBanners";
import { OpenRestaurantsCarousel } from "@/components/food/OpenRestaurantsCarousel";
import { HomeHeader } from "@/components/home/HomeHeader";
import { ServiceTiles } from "@/components/home/ServiceTiles";
import { NearbyListingsCarousel } from "@/components/market/NearbyListingsCarousel";
import { Column } from "@/components/ui/Layout";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { spacing } from "@/constants/theme";
import { useBrowsePlaceRefresh } from "@/hooks/places/useBrowseLocation";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { createThemedStyles } from "@/hooks/useTheme";

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries());
  useBrowsePlaceRefresh({ mayAskPermission: false });

  return (
    <Column flex>
      <LightStatusBar />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView refreshControl={refreshControl}>
        <HomeHeader />
        <Column gap="md" style={styles.content}>
          <OfflineBanner />
          <ServiceTiles />
          <ActiveJobBanners />
          <View>
            <OpenRestaurantsCarousel />
            <NearbyListingsCarousel />
          </View>
        </Column>
      </ScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBarBackground: { backgroundColor: colors.brandGradientStart },
  content: { padding: spacing.lg },
}));
