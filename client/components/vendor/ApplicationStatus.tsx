import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnRestaurantPublic, RestaurantStatus } from "@/api/generated";
import { Notice } from "@/components/ui/Notice";
import { StateView } from "@/components/ui/StateView";
import type { IllustrationName } from "@/constants/illustrations";
import { useProfile } from "@/hooks/account/useProfile";
import { useNotificationNavigation } from "@/hooks/notifications/useNotificationNavigation";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLinks } from "@/hooks/useLinks";
import { useDirection } from "@/hooks/useLocale";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { isolateForeignText } from "@/lib/textDirection";

const STATUS_ILLUSTRATIONS: Record<RestaurantStatus, IllustrationName> = {
  pending: "hourglass",
  rejected: "clipboard",
  approved: "checkMark",
  suspended: "noEntry",
};

export function ApplicationStatus({
  restaurant,
}: {
  restaurant: OwnRestaurantPublic;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { openDialer } = useLinks();
  const { supportPhone } = useServiceInfo();
  const { roles } = useProfile();
  const direction = useDirection();
  const openTarget = useNotificationNavigation();
  const { status, statusReason } = restaurant;
  const actions: Record<RestaurantStatus, () => void> = {
    pending: () => navigate("ApplicantMenu"),
    rejected: () => navigate("EditRestaurant", { restaurant }),
    approved: () => openTarget({ target: "vendor_orders", targetId: null }),
    suspended: () => openDialer(supportPhone),
  };
  const title = t(`vendor.application.${status}.title`);
  useAnnouncement(title);

  return (
    <>
      {statusReason ? (
        <Notice
          tone="danger"
          message={t("vendor.application.reason", {
            reason: isolateForeignText(statusReason, direction),
          })}
        />
      ) : null}
      <StateView
        illustration={STATUS_ILLUSTRATIONS[status]}
        title={title}
        message={t(`vendor.application.${status}.message`)}
        action={{
          label: t(`vendor.application.${status}.action`),
          // The vendor tabs exist only once the refetched profile has the role.
          disabled: status === "approved" && !roles.includes("vendor"),
          onPress: actions[status],
        }}
      />
    </>
  );
}
