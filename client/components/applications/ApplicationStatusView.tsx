import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { DriverStatus, RestaurantStatus } from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import type { ApplicantRole } from "@/components/applications/ApplicationIntroduction";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { StateView } from "@/components/ui/StateView";
import type { IllustrationName } from "@/constants/illustrations";
import { useProfile } from "@/hooks/account/useProfile";
import { useNotificationNavigation } from "@/hooks/notifications/useNotificationNavigation";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLinks } from "@/hooks/useLinks";
import { useServiceInfo } from "@/hooks/useServiceInfo";

type ApplicationStatus = DriverStatus | RestaurantStatus;
type StatusAction = Omit<ButtonProps, "label">;

const ILLUSTRATIONS: Record<ApplicationStatus, IllustrationName> = {
  pending: "hourglass",
  approved: "checkMark",
  rejected: "clipboard",
  suspended: "noEntry",
};

const MODE_TARGETS = { driver: "driver_home", vendor: "vendor_orders" } as const;

interface ApplicationStatusViewProps {
  applicantRole: ApplicantRole;
  application: { status: ApplicationStatus; statusReason: string | null };
  pendingAction: StatusAction;
  onReapply: () => void;
}

export function ApplicationStatusView({
  applicantRole,
  application: { status, statusReason },
  pendingAction,
  onReapply,
}: ApplicationStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const { openDialer } = useLinks();
  const { supportPhone } = useServiceInfo();
  const { roles } = useProfile();
  const openTarget = useNotificationNavigation();
  const title = t(`${applicantRole}.application.${status}.title`);
  // The tabs of the role's mode exist only once the refetched profile has the role.
  const isProfileStale = status === "approved" && !roles.includes(applicantRole);
  const actions: Record<ApplicationStatus, StatusAction> = {
    pending: pendingAction,
    rejected: { onPress: onReapply },
    approved: {
      disabled: isProfileStale,
      onPress: () => openTarget({ target: MODE_TARGETS[applicantRole], targetId: null }),
    },
    suspended: { icon: "call", onPress: () => openDialer(supportPhone) },
  };

  useAnnouncement(title);
  useOnScreenTarget(`${applicantRole}_application`);
  useEffect(() => {
    if (isProfileStale) void invalidateTags("profile");
  }, [isProfileStale]);

  return (
    <Column gap="md">
      <StateView
        illustration={ILLUSTRATIONS[status]}
        title={title}
        message={t(`${applicantRole}.application.${status}.message`)}
      />
      {statusReason ? (
        <Notice
          tone="danger"
          message={t(`${applicantRole}.application.reason`, { reason: statusReason })}
        />
      ) : null}
      <Button label={t(`${applicantRole}.application.${status}.action`)} {...actions[status]} />
    </Column>
  );
}
