import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrowsePlaceButton } from "@/components/places/BrowsePlaceButton";
import { SAVED_PLACE_ICONS } from "@/components/places/placeIcons";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { radii, shadows, spacing } from "@/constants/theme";
import { useProfile } from "@/hooks/account/useProfile";
import { useUnreadNotificationCount } from "@/hooks/notifications/useNotifications";
import { usePlacePicker } from "@/hooks/places/usePlacePicker";
import { useSavedPlaces } from "@/hooks/places/useSavedPlaces";
import { createThemedStyles } from "@/hooks/useTheme";
import { getSavedPlaceName } from "@/lib/places";

const DESTINATION_BAR_HEIGHT = 58;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [firstName] = useProfile().name.split(" ");
  const unreadCount = useUnreadNotificationCount();
  return (
    <View>
      <BrandGradient style={styles.header}>
        <Column flex>
          <AppText
            role="heading"
            variant="title"
            color="onBrand"
            numberOfLines={1}
            style={styles.greeting}
          >
            {t("home.greeting", { name: firstName })}
          </AppText>
          <BrowsePlaceButton color="onBrand" />
        </Column>
        <IconButton
          variant="onBrand"
          icon="notifications-outline"
          label={t("notifications.title")}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate("Notifications")}
        />
      </BrandGradient>
      <DestinationBar />
    </View>
  );
}

function DestinationBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const pickPlace = usePlacePicker();
  const shortcut = useSavedPlaces().data?.[0];

  async function chooseDestination(): Promise<void> {
    const dropoff = await pickPlace({ titleKey: "home.whereTo" });
    if (dropoff) navigation.navigate("RideRequest", { dropoff });
  }

  return (
    <Row gap="sm" style={styles.destinationBar}>
      <AppPressable onPress={chooseDestination} style={styles.destinationButton}>
        <Icon name="search" size={22} color="primaryText" />
        <AppText variant="heading" numberOfLines={1} flex>
          {t("home.whereTo")}
        </AppText>
      </AppPressable>
      {shortcut && (
        <View style={styles.shortcut}>
          <Chip
            icon={SAVED_PLACE_ICONS[shortcut.kind]}
            label={getSavedPlaceName(t, shortcut)}
            onPress={() => navigation.navigate("RideRequest", { dropoff: shortcut.place })}
          />
        </View>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: DESTINATION_BAR_HEIGHT / 2 + spacing.sm,
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
  },
  greeting: { marginBottom: -spacing.sm },
  destinationBar: {
    marginTop: -DESTINATION_BAR_HEIGHT / 2,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
  destinationButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: DESTINATION_BAR_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  shortcut: { maxWidth: "42%" },
}));
