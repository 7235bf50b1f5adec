import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { AdminJobSummaryPublic } from "@/api/generated";
import { JobStatusBadge } from "@/components/jobs/JobStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Circle } from "@/components/ui/Circle";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Layout";
import { useFormatter } from "@/hooks/useFormatter";

export function JobCard({ job }: { job: AdminJobSummaryPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRupees, joinParts } = useFormatter();
  const isRide = job.type === "ride";
  const kind = isRide
    ? t(`jobs.vehicles.${job.vehicleType}`)
    : t("admin.jobs.orderNumber", { number: job.number });

  function openJob(): void {
    if (isRide) navigate("AdminRide", { rideId: job.id });
    else navigate("AdminOrder", { orderId: job.id });
  }

  return (
    <Card onPress={openJob}>
      <Row>
        <Circle size={48} color={isRide ? "ridesTint" : "foodTint"}>
          <Illustration name={isRide ? job.vehicleType : "food"} size={32} />
        </Circle>
        <Column flex>
          <AppText variant="label" numberOfLines={2}>
            {job.title}
          </AppText>
          <AppText variant="small">{joinParts(kind, formatRupees(job.amount))}</AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {job.customerName || t("common.deletedUser")}
          </AppText>
        </Column>
      </Row>
      {job.endReason ? (
        <AppText variant="small">{t("admin.reasonValue", { reason: job.endReason })}</AppText>
      ) : null}
      <JobStatusRow job={job} />
    </Card>
  );
}

interface JobStatusRowProps {
  job: Pick<AdminJobSummaryPublic, "status" | "isOverdue" | "createdAt">;
}

export function JobStatusRow({ job }: JobStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  return (
    <Row wrap gap="sm" justify="space-between">
      <Row wrap gap="sm" style={styles.badges}>
        {job.isOverdue && <Badge tone="danger" icon="time" label={t("admin.overdue")} />}
        <JobStatusBadge status={job.status} />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {formatRelativeTime(job.createdAt)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
