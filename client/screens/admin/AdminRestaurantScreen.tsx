import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { AdminRestaurantDetailPublic, MenuItemPublic } from "@/api/generated";
import { ReviewActions, ReviewNotice } from "@/components/admin/ApplicationReview";
import { ContactRow, RestaurantPhoneRow } from "@/components/admin/ContactRow";
import { DetailScreen } from "@/components/admin/DetailScreen";
import { Thumbnail } from "@/components/admin/Thumbnail";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Photo } from "@/components/ui/Photo";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { ValueRow } from "@/components/ui/ValueRow";
import { useAdminRestaurant } from "@/hooks/admin/useReviewQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { useLinks } from "@/hooks/useLinks";
import type { ScreenProps } from "@/navigation/types";

export function AdminRestaurantScreen({ route }: ScreenProps<"AdminRestaurant">): ReactElement {
  const { t } = useTranslation();
  const query = useAdminRestaurant(route.params.restaurantId);
  return (
    <DetailScreen
      title={t("tabs.restaurant")}
      query={query}
      renderFooter={({ id, name, status }) =>
        status !== "rejected" && (
          <ReviewActions subject="Restaurant" status={status} targetId={id} name={name} />
        )
      }
    >
      {(restaurant) => (
        <>
          <ReviewNotice application={restaurant} />
          <Photo url={restaurant.photoUrl} placeholder="food" style={styles.photo} />
          <RestaurantProfile restaurant={restaurant} />
          <MenuItems items={restaurant.menuItems} />
        </>
      )}
    </DetailScreen>
  );
}

function RestaurantProfile({
  restaurant,
}: {
  restaurant: AdminRestaurantDetailPublic;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatRupees } = useFormatter();
  const { openDirections } = useLinks();
  const { location, ownerId, ownerName, ownerPhone } = restaurant;
  return (
    <>
      <RowGroup>
        <RestaurantPhoneRow name={restaurant.name} phone={restaurant.phone} />
        <ListRow
          icon="location"
          title={location.label}
          subtitle={location.note}
          onPress={() => openDirections(location)}
        />
        <ContactRow
          contact={{ id: ownerId, name: ownerName, phone: ownerPhone }}
          caption={t("admin.roles.vendor")}
        />
      </RowGroup>
      <Card variant="filled">
        <ValueRow
          label={t("food.totals.deliveryFee")}
          value={formatRupees(restaurant.deliveryFee)}
        />
        <ValueRow
          label={t("admin.restaurants.minOrder")}
          value={formatRupees(restaurant.minOrder)}
        />
        <ValueRow
          label={t("admin.restaurants.radius")}
          value={formatDistance(restaurant.deliveryRadiusKm)}
        />
      </Card>
    </>
  );
}

function MenuItems({ items }: { items: MenuItemPublic[] }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  if (items.length === 0) {
    return <Notice tone="neutral" message={t("admin.restaurants.emptyMenu")} />;
  }
  return (
    <Column>
      <SectionHeader title={t("tabs.menu")} />
      {items.map((item) => (
        <ListRow
          key={item.id}
          leading={<Thumbnail url={item.photoUrl} placeholder="food" />}
          title={item.name}
          subtitle={joinParts(formatRupees(item.price), item.category)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 2 } });
