import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import type { ReportReason, ReportTarget, ReportTargetType } from "@/api/generated";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { SheetHeading } from "@/components/ui/sheets/SheetHeading";
import { TextField } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { useCreateReport } from "@/hooks/reports/useCreateReport";

const REASONS_BY_TARGET: Record<ReportTargetType, ReportReason[]> = {
  listing: ["scam", "prohibited", "offensive", "spam", "other"],
  user: ["scam", "harassment", "offensive", "spam", "other"],
};

interface ReportFormProps {
  target: ReportTarget;
  onSent: () => void;
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState("");
  const creation = useCreateReport();

  function sendReport(): void {
    if (reason) creation.mutate({ target, reason, note }, { onSuccess: onSent });
  }

  return (
    <>
      <SheetHeading title={t(`reports.title.${target.type}`)} message={t("reports.privacy")} />
      <Field label={t("reports.reason")}>
        <Row wrap gap="xs">
          {REASONS_BY_TARGET[target.type].map((option) => (
            <Chip
              key={option}
              label={t(`reports.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </Row>
      </Field>
      <TextField
        label={t("reports.note")}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
      />
      {creation.error && <Notice tone="danger" message={getErrorMessage(creation.error)} />}
      <Button
        label={t("reports.send")}
        disabled={!reason}
        isLoading={creation.isPending}
        onPress={sendReport}
      />
    </>
  );
}
