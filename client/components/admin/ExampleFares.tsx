import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorBody, getErrorMessage } from "@/api/errors";
import type { FareRuleUpdate, VehicleType } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { useExampleFares } from "@/hooks/admin/useFareRules";
import { useFormatter } from "@/hooks/useFormatter";

interface ExampleFaresProps {
  vehicleType: VehicleType;
  rates: FareRuleUpdate;
}

export function ExampleFares({ vehicleType, rates }: ExampleFaresProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatRupees, joinParts } = useFormatter();
  const { data: fares, error, isPaused } = useExampleFares(vehicleType, rates);

  function getStatusMessage(): string {
    if (isPaused) return t("common.offline.message");
    if (!error) return t("common.loading");
    return Object.values(getErrorBody(error)?.fieldErrors ?? {})[0] ?? getErrorMessage(error);
  }

  return (
    <BrandGradient aria-live="polite" style={styles.card}>
      <AppText role="heading" variant="label" color="onBrand">
        {t("admin.fares.examples")}
      </AppText>
      {fares && !isPaused ? (
        fares.map((fare) => (
          <Row key={fare.distanceKm} accessible>
            <AppText color="onBrand" flex>
              {joinParts(formatDistance(fare.distanceKm), formatDuration(fare.durationMin))}
            </AppText>
            <AppText variant="heading" color="onBrand">
              {formatRupees(fare.total)}
            </AppText>
          </Row>
        ))
      ) : (
        <AppText color="onBrand">{getStatusMessage()}</AppText>
      )}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
});
