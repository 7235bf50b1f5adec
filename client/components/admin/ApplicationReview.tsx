import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DecisionButton } from "@/components/admin/DecisionButton";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import type { Tone } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import type { ApplicationStatus } from "@/lib/backOffice";

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  pending: "warning",
  approved: "success",
  rejected: "danger",
  suspended: "danger",
};

interface ReviewNoticeProps {
  application: { status: ApplicationStatus; statusReason: string | null; appliedAt: string };
}

export function ReviewNotice({ application }: ReviewNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, joinParts } = useFormatter();
  const { status, statusReason, appliedAt } = application;
  const detail = statusReason ?? t("admin.review.applied", { age: formatRelativeTime(appliedAt) });
  return (
    <Notice
      tone={STATUS_TONES[status]}
      message={joinParts(t(`admin.statuses.${status}`), detail)}
    />
  );
}

interface ReviewActionsProps {
  subject: "Driver" | "Restaurant";
  status: Exclude<ApplicationStatus, "rejected">;
  targetId: string;
  name: string;
}

export function ReviewActions({ subject, status, ...target }: ReviewActionsProps): ReactElement {
  if (status === "approved") return <DecisionButton decision={`suspend${subject}`} {...target} />;
  return (
    <Row>
      {status === "pending" && <DecisionButton decision={`reject${subject}`} {...target} />}
      <DecisionButton flex decision={`approve${subject}`} {...target} />
    </Row>
  );
}
