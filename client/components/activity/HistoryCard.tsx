import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ActivityPublic } from "@/api/generated";
import { JobStatusBadge } from "@/components/jobs/JobStatusBadge";
import { StopSymbol } from "@/components/map/MarkerIcon";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Circle } from "@/components/ui/Circle";
import { Divider } from "@/components/ui/Divider";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Layout";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";

const SKELETON_CARD_COUNT = 3;

export function HistoryCard({ job }: { job: ActivityPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatRupees } = useFormatter();
  const navigation = useNavigation();
  const isRide = job.type === "ride";
  const isPaid = job.status === "completed" || job.status === "delivered";

  function openReceipt(): void {
    if (isRide) navigation.navigate("RideReceipt", { rideId: job.id });
    else navigation.navigate("OrderReceipt", { orderId: job.id });
  }

  return (
    <Card onPress={openReceipt} style={styles.card}>
      <Row>
        <Circle size={44} color={isRide ? "ridesTint" : "foodTint"}>
          <Illustration name={isRide ? job.vehicleType : "food"} size={30} />
        </Circle>
        <Column flex>
          <AppText variant="label">
            {isRide
              ? t(`rides.titles.${job.vehicleType}`)
              : t("activity.orderTitle", { number: job.number })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(job.createdAt)}
          </AppText>
        </Column>
        <JobStatusBadge status={job.status} />
      </Row>
      <Divider />
      <Row>
        <Column flex gap="xs">
          <StopLine kind="pickup" label={isRide ? job.pickupLabel : job.title} />
          <StopLine kind="dropoff" label={isRide ? job.title : job.addressLabel} />
        </Column>
        <AppText variant={isPaid ? "heading" : "small"} color={isPaid ? "text" : "textSecondary"}>
          {isPaid ? formatRupees(job.amount) : t("activity.noCharge")}
        </AppText>
      </Row>
    </Card>
  );
}

function StopLine({ kind, label }: { kind: "pickup" | "dropoff"; label: string }): ReactElement {
  return (
    <Row gap="sm">
      <StopSymbol kind={kind} size={12} />
      <AppText variant="small" numberOfLines={1} flex>
        {label}
      </AppText>
    </Row>
  );
}

export function HistorySkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={144} radius="card" />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
