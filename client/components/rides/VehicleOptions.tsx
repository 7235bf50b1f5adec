import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "@/api/errors";
import type { RideOptionPublic, VehicleType } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Illustration } from "@/components/ui/Illustration";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";

const SKELETON_HEIGHT = 108;

interface VehicleOptionsProps {
  estimate: UseQueryResult<RideOptionPublic[]>;
  value: VehicleType;
  onChange: (vehicleType: VehicleType) => void;
}

export function VehicleOptions({
  estimate,
  value,
  onChange,
}: VehicleOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (estimate.data) {
    return (
      <Row role="radiogroup" gap="sm" align="stretch">
        {estimate.data.map((option) => (
          <VehicleOption
            key={option.vehicleType}
            option={option}
            isSelected={option.vehicleType === value}
            onPress={() => onChange(option.vehicleType)}
          />
        ))}
      </Row>
    );
  }
  if (estimate.isPaused) return null;
  if (estimate.error) {
    return (
      <Notice
        message={getErrorMessage(estimate.error)}
        action={{ label: t("common.actions.retry"), onPress: estimate.refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <Row gap="sm">
        <SkeletonBlock height={SKELETON_HEIGHT} radius="card" />
        <SkeletonBlock height={SKELETON_HEIGHT} radius="card" />
      </Row>
    </Skeleton>
  );
}

interface VehicleOptionProps {
  option: RideOptionPublic;
  isSelected: boolean;
  onPress: () => void;
}

function VehicleOption({ option, isSelected, onPress }: VehicleOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRupees } = useFormatter();
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <Row wrap gap="none" justify="space-between">
        <Illustration name={option.vehicleType} size={48} />
        <AppText variant="heading">{formatRupees(option.fareEstimate)}</AppText>
      </Row>
      <AppText variant="label">{t(`jobs.vehicles.${option.vehicleType}`)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {option.pickupEtaMin === null
          ? t("rides.request.noneNearby")
          : t("rides.request.pickupEta", { duration: formatDuration(option.pickupEtaMin) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.none,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
