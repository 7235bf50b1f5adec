import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DecisionButton } from "@/components/admin/DecisionButton";
import { DetailScreen } from "@/components/admin/DetailScreen";
import {
  UserHeading,
  UserLinks,
  UserNotices,
  UserStatistics,
} from "@/components/admin/UserDetails";
import { useProfile } from "@/hooks/account/useProfile";
import { useAdminUser } from "@/hooks/admin/useUserQueries";
import { getContactName } from "@/lib/backOffice";
import type { ScreenProps } from "@/navigation/types";

export function AdminUserScreen({ route }: ScreenProps<"AdminUser">): ReactElement {
  const { t } = useTranslation();
  const query = useAdminUser(route.params.userId);
  const isOwnAccount = useProfile().id === route.params.userId;
  return (
    <DetailScreen
      title={t("tabs.account")}
      query={query}
      renderFooter={(user) =>
        !isOwnAccount &&
        user.phone !== null && (
          <DecisionButton
            decision={user.isSuspended ? "reinstateUser" : "suspendUser"}
            targetId={user.id}
            name={getContactName(t, user)}
          />
        )
      }
    >
      {(user) => (
        <>
          <UserHeading user={user} />
          <UserNotices user={user} />
          <UserStatistics user={user} />
          <UserLinks user={user} />
        </>
      )}
    </DetailScreen>
  );
}
