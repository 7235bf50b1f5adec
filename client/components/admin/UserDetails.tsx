import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AdminUserPublic } from "@/api/generated";
import { getServerTime } from "@/api/serverTime";
import { CallButton } from "@/components/jobs/CallButton";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ValueRow } from "@/components/ui/ValueRow";
import { useFormatter } from "@/hooks/useFormatter";
import { describeDeletionDeadline, getContactName } from "@/lib/backOffice";
import { formatNumber, formatPhone } from "@/lib/format";

interface UserProps {
  user: AdminUserPublic;
}

export function UserHeading({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const name = getContactName(t, user);
  return (
    <Column gap="md">
      <Row>
        <Avatar name={user.name} photoUrl={user.photoUrl} size={72} />
        <Column flex>
          <AppText variant="title">{name}</AppText>
          {user.phone ? <AppText color="textSecondary">{formatPhone(user.phone)}</AppText> : null}
        </Column>
        <CallButton label={t("admin.call", { name })} phone={user.phone} />
      </Row>
      <Row wrap gap="sm">
        {user.roles.map((role) => (
          <Badge key={role} tone="success" label={t(`admin.roles.${role}`)} />
        ))}
      </Row>
    </Column>
  );
}

export function UserNotices({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const deadline =
    user.deletionRequest &&
    describeDeletionDeadline(t, user.deletionRequest.dueAt, getServerTime());
  return (
    <>
      {user.isSuspended && (
        <Notice
          tone="danger"
          message={joinParts(t("admin.statuses.suspended"), user.suspensionReason)}
        />
      )}
      {deadline && (
        <Notice message={joinParts(t("account.settings.deletionRequested"), deadline.label)} />
      )}
    </>
  );
}

export function UserStatistics({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Card variant="filled">
      <ValueRow label={t("admin.people.joined")} value={formatDate(user.createdAt)} />
      <ValueRow label={t("admin.people.rideCount")} value={formatNumber(user.rideCount)} />
      <ValueRow label={t("admin.people.orderCount")} value={formatNumber(user.orderCount)} />
      <ValueRow label={t("admin.people.reportCount")} value={formatNumber(user.reportCount)} />
    </Card>
  );
}

export function UserLinks({ user }: UserProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id: userId, driverStatus, restaurant } = user;
  return (
    <RowGroup>
      {driverStatus && (
        <ListRow
          icon="car"
          title={t("account.driverDetails.title")}
          subtitle={t(`admin.statuses.${driverStatus}`)}
          onPress={() => navigate("AdminDriver", { driverId: userId })}
        />
      )}
      {restaurant && (
        <ListRow
          icon="storefront"
          title={restaurant.name}
          subtitle={t(`admin.statuses.${restaurant.status}`)}
          onPress={() => navigate("AdminRestaurant", { restaurantId: restaurant.id })}
        />
      )}
      <ListRow
        icon="pricetags"
        title={t("admin.listings.title")}
        trailing={<AppText color="textSecondary">{formatNumber(user.listingCount)}</AppText>}
        onPress={() => navigate("AdminUserListings", { userId })}
      />
      <ListRow
        icon="time"
        title={t("admin.people.history")}
        onPress={() => navigate("AuditLog", { userId })}
      />
    </RowGroup>
  );
}
