import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RideOptionPublic } from "@/api/generated";
import { FareBreakdownCard } from "@/components/rides/FareBreakdownCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { useFormatter } from "@/hooks/useFormatter";
import { openSheet } from "@/stores/sheet";

export function PaymentRow({ option }: { option: RideOptionPublic }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon name="cash-outline" color="primaryText" />
      <AppText variant="small" flex>
        {t("rides.fare.payInCash")}
      </AppText>
      <Button
        variant="link"
        size="compact"
        label={t("rides.fare.details")}
        onPress={() => openSheet((close) => <FareDetailsSheet option={option} onClose={close} />)}
      />
    </Row>
  );
}

interface FareDetailsSheetProps {
  option: RideOptionPublic;
  onClose: () => void;
}

function FareDetailsSheet({ option, onClose }: FareDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRupees } = useFormatter();
  const rates = {
    perKm: formatRupees(option.fareRule.perKm),
    perMin: formatRupees(option.fareRule.perMin),
  };
  return (
    <>
      <SheetHeading title={t("rides.fare.details")} message={t("rides.fare.rates", rates)} />
      <FareBreakdownCard breakdown={option.fareBreakdown} fare={option.fareEstimate} />
      <Notice tone="success" icon="shield-checkmark" message={t("rides.fare.guarantee")} />
      <Button variant="outline" label={t("common.actions.done")} onPress={onClose} />
    </>
  );
}
