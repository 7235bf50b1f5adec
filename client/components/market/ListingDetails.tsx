import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingPublic } from "@/api/generated";
import { UserText } from "@/components/chat/UserText";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { radii, spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { createThemedStyles } from "@/hooks/useTheme";
import { formatListingLocation, formatListingPrice } from "@/lib/listings";

export function ListingDetails({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { seller, description, priceNote, serviceArea } = listing;

  return (
    <Column gap="lg" style={styles.panel}>
      {listing.status === "sold" && <Notice icon="pricetag" message={t("market.detail.sold")} />}
      <Column gap="sm">
        <Row wrap gap="sm" align="baseline">
          <AppText variant="largeTitle">{formatListingPrice(t, formatter, listing.price)}</AppText>
          {priceNote ? (
            <AppText variant="small" color="textSecondary">
              {priceNote}
            </AppText>
          ) : null}
        </Row>
        <AppText role="heading" variant="heading">
          {listing.title}
        </AppText>
      </Column>
      <Row wrap gap="sm">
        <Chip icon="location-outline" label={formatListingLocation(t, formatter, listing)} />
        <Chip icon="time-outline" label={formatter.formatRelativeTime(listing.createdAt)} />
      </Row>
      {description ? <UserText text={description} /> : null}
      <RowGroup>
        <ListRow
          leading={<Avatar name={seller.name} photoUrl={seller.photoUrl} size={40} />}
          title={seller.name}
          subtitle={formatter.joinParts(
            t("market.detail.joined", { month: formatter.formatMonth(seller.joinedAt) }),
            t("market.detail.listingCount", { count: seller.listingCount }),
          )}
        />
        {serviceArea ? (
          <ListRow icon="map" title={t("market.detail.serviceArea")} subtitle={serviceArea} />
        ) : null}
      </RowGroup>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -radii.card,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
}));
