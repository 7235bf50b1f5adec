import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { VehicleType } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Illustration } from "@/components/ui/Illustration";
import { Row } from "@/components/ui/Layout";
import { spacing } from "@/constants/theme";

const VEHICLE_TYPES: VehicleType[] = ["bike", "car"];

interface VehicleTypeOptionsProps {
  value: VehicleType;
  onChange: (value: VehicleType) => void;
}

export function VehicleTypeOptions({ value, onChange }: VehicleTypeOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t("driver.form.vehicle")} align="stretch">
      {VEHICLE_TYPES.map((type) => (
        <Card
          key={type}
          isSelected={type === value}
          onPress={() => onChange(type)}
          style={styles.option}
        >
          <Illustration name={type} size={52} />
          <AppText variant="label">{t(`jobs.vehicles.${type}`)}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: "center", gap: spacing.xs, padding: spacing.md },
});
