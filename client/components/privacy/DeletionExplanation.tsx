import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DeletionStatusPublic } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFormatter } from "@/hooks/useFormatter";

const TOPICS = [
  { name: "meanwhile", icon: "pause" },
  { name: "erased", icon: "trash" },
  { name: "kept", icon: "receipt" },
] as const;

export function DeletionExplanation({ status }: { status: DeletionStatusPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { request, completionPeriodDays } = status;
  return (
    <>
      <Column gap="sm" align="center" aria-live="polite">
        <Circle size={96} color={request ? "warningTint" : "primaryTint"}>
          <Illustration name={request ? "hourglass" : "shield"} size={56} />
        </Circle>
        <AppText role="heading" variant="title" align="center">
          {request
            ? t("privacy.deletion.pendingTitle", { date: formatDate(request.dueAt) })
            : t("privacy.deletion.title")}
        </AppText>
        <AppText variant="small" color="textSecondary" align="center">
          {request
            ? t("privacy.deletion.pendingMessage", { date: formatDate(request.requestedAt) })
            : t("privacy.deletion.message", { days: completionPeriodDays })}
        </AppText>
      </Column>
      <RowGroup>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`privacy.deletion.${name}.title`)}
            subtitle={t(`privacy.deletion.${name}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
