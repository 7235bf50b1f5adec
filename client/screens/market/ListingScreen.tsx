import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ListingDetails } from "@/components/market/ListingDetails";
import { ListingGallery } from "@/components/market/ListingGallery";
import { DeleteListingButton, OwnerFooter } from "@/components/market/OwnerActions";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { QueryFallback } from "@/components/ui/QueryView";
import { Screen, ScrollScreen } from "@/components/ui/Screen";
import { BackButton, StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import { useProfile } from "@/hooks/account/useProfile";
import { useListing } from "@/hooks/market/useListingQueries";
import { useReportPrompt } from "@/hooks/reports/useReportPrompt";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import type { ScreenProps } from "@/navigation/types";

export function ListingScreen({ navigation, route }: ScreenProps<"Listing">): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const query = useListing(route.params.listingId);
  const refreshControl = useRefreshControl(query.refetch);
  const promptForReport = useReportPrompt();
  const listing = query.data;

  if (!listing) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <QueryFallback query={query} skeleton={<ListingSkeleton />} />
      </ScrollScreen>
    );
  }
  if (listing.status === "removed") {
    return (
      <ScrollScreen header={<StackHeader title={listing.title} />}>
        <StateView
          illustration="parcel"
          title={t("market.removed.title")}
          message={t("market.removed.message")}
          action={{ label: t("market.removed.browse"), onPress: () => navigation.popTo("Market") }}
        />
      </ScrollScreen>
    );
  }

  const isOwner = listing.sellerId === profile.id;
  const subject = { type: "listing", id: listing.id } as const;
  const chatButton = (
    <Button
      variant={listing.status === "sold" ? "outline" : "primary"}
      icon="chatbubble"
      label={t("market.detail.chat")}
      onPress={() => navigation.navigate("Thread", { subject })}
    />
  );
  const reportButton = (
    <IconButton
      variant="floating"
      icon="flag-outline"
      label={t("reports.title.listing")}
      onPress={() => promptForReport(subject)}
    />
  );

  return (
    <Screen header={null} footer={isOwner ? <OwnerFooter listing={listing} /> : chatButton}>
      <ScrollView refreshControl={refreshControl}>
        <ListingGallery key={listing.photoIds.join()} listing={listing} />
        <ListingDetails listing={listing} />
      </ScrollView>
      <Row justify="space-between" style={styles.controls}>
        <BackButton isFloating />
        {isOwner ? <DeleteListingButton listing={listing} /> : reportButton}
      </Row>
    </Screen>
  );
}

function ListingSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={260} radius="card" />
      <SkeletonBlock height={28} width="45%" />
      <SkeletonBlock height={18} width="70%" />
      <SkeletonBlock height={72} radius="card" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    top: spacing.md,
    start: spacing.lg,
    end: spacing.lg,
    pointerEvents: "box-none",
  },
});
