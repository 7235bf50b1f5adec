import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ActivityPublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Layout";
import { ProgressSegments } from "@/components/ui/ProgressSegments";
import type { IllustrationName } from "@/constants/illustrations";
import { spacing } from "@/constants/theme";
import { useActiveJobs } from "@/hooks/activity/useActivity";
import { useFormatter } from "@/hooks/useFormatter";
import { getJobProgress } from "@/lib/activity";

export function ActiveJobBanners(): ReactElement[] {
  return useActiveJobs().map((job) => <ActiveJobBanner key={job.id} job={job} />);
}

function ActiveJobBanner({ job }: { job: ActivityPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, formatTime, joinParts } = useFormatter();
  const navigation = useNavigation();
  const detail =
    job.type === "order" && job.estimatedArrivalAt
      ? t("activity.arrivesBy", { time: formatTime(job.estimatedArrivalAt) })
      : formatRupees(job.amount);

  function openTracking(): void {
    if (job.type === "ride") navigation.navigate("RideTracking", { rideId: job.id });
    else navigation.navigate("OrderTracking", { orderId: job.id });
  }

  return (
    <Card onPress={openTracking} style={styles.card}>
      <Row>
        <Illustration name={getIllustrationName(job)} size={40} />
        <Column flex>
          <AppText variant="label">
            {t(`activity.banners.${job.type}.${job.status}`, t(`jobs.statuses.${job.status}`))}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {joinParts(job.title, detail)}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <ProgressSegments {...getJobProgress(job.type, job.status)} />
    </Card>
  );
}

function getIllustrationName(job: ActivityPublic): IllustrationName {
  if (job.type === "ride") return job.vehicleType;
  return job.status === "on_the_way" ? "scooter" : "cooking";
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
