import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DriverStatus, RestaurantStatus } from "@/api/generated";
import { DecisionButton } from "@/components/admin/DecisionButton";
import { Chip } from "@/components/ui/Chip";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { StateView } from "@/components/ui/StateView";
import type { Tone } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";

export type ReviewStatus = DriverStatus & RestaurantStatus;

const STATUSES: ReviewStatus[] = ["pending", "approved", "rejected", "suspended"];
const STATUS_TONES: Record<ReviewStatus, Tone> = {
  pending: "warning",
  approved: "success",
  rejected: "danger",
  suspended: "danger",
};

interface ReviewStatusFilterProps {
  value: ReviewStatus;
  onChange: (status: ReviewStatus) => void;
}

export function ReviewStatusFilter({ value, onChange }: ReviewStatusFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HorizontalScroll>
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`admin.statuses.${status}`)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </HorizontalScroll>
  );
}

export function ReviewEmptyState({ status }: { status: ReviewStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      illustration={status === "pending" ? "checkMark" : "clipboard"}
      title={t(`admin.review.emptyTitles.${status}`)}
      message={t(status === "pending" ? "admin.review.emptyQueue" : "admin.review.emptyList")}
    />
  );
}

interface ReviewNoticeProps {
  application: { status: ReviewStatus; statusReason: string | null; appliedAt: string };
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
  status: Exclude<ReviewStatus, "rejected">;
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
