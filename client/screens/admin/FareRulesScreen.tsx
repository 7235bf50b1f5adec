import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "@/components/admin/DetailScreen";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { ValueRow } from "@/components/ui/ValueRow";
import { useFareRules } from "@/hooks/admin/useFareRules";
import { useFormatter } from "@/hooks/useFormatter";
import type { ScreenProps } from "@/navigation/types";

const RATE_NAMES = ["baseFare", "perKm", "perMin", "minimumFare"] as const;

export function FareRulesScreen({ navigation }: ScreenProps<"FareRules">): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const query = useFareRules();
  return (
    <DetailScreen title={t("admin.fares.title")} query={query}>
      {(rules) => (
        <>
          {rules.map((rule) => (
            <Card
              key={rule.vehicleType}
              onPress={() => navigation.navigate("FareRuleForm", { rule })}
            >
              <Row>
                <Illustration name={rule.vehicleType} size={44} />
                <AppText variant="heading" flex>
                  {t(`jobs.vehicles.${rule.vehicleType}`)}
                </AppText>
                <Icon name="create-outline" size={22} color="primaryText" />
              </Row>
              {RATE_NAMES.map((name) => (
                <ValueRow
                  key={name}
                  label={t(`admin.fares.${name}`)}
                  value={formatRupees(rule[name])}
                />
              ))}
            </Card>
          ))}
          <Notice tone="neutral" message={t("admin.fares.formula")} />
        </>
      )}
    </DetailScreen>
  );
}
