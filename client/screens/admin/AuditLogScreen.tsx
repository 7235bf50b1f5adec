import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AuditAction, AuditEntryPublic } from "@/api/generated";
import { Divider } from "@/components/ui/Divider";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import type { Tone } from "@/constants/theme";
import type { Decision } from "@/hooks/admin/useDecision";
import { useAuditLog } from "@/hooks/admin/useUserQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { getContactName } from "@/lib/backOffice";
import type { ScreenProps } from "@/navigation/types";

interface ActionAppearance {
  decision: Decision | "updateFareRule" | "createAdmin";
  icon: IconName;
  tone: Tone;
}

const ACTION_APPEARANCES: Record<AuditAction, ActionAppearance> = {
  approve_driver: { decision: "approveDriver", icon: "car", tone: "success" },
  reject_driver: { decision: "rejectDriver", icon: "car", tone: "warning" },
  suspend_driver: { decision: "suspendDriver", icon: "car", tone: "warning" },
  approve_restaurant: { decision: "approveRestaurant", icon: "storefront", tone: "success" },
  reject_restaurant: { decision: "rejectRestaurant", icon: "storefront", tone: "warning" },
  suspend_restaurant: { decision: "suspendRestaurant", icon: "storefront", tone: "warning" },
  update_fare_rule: { decision: "updateFareRule", icon: "calculator", tone: "neutral" },
  cancel_ride: { decision: "cancelRide", icon: "close-circle", tone: "warning" },
  cancel_order: { decision: "cancelOrder", icon: "close-circle", tone: "warning" },
  remove_listing: { decision: "removeListing", icon: "pricetag", tone: "warning" },
  close_report: { decision: "closeReport", icon: "flag", tone: "neutral" },
  suspend_user: { decision: "suspendUser", icon: "ban", tone: "warning" },
  reinstate_user: { decision: "reinstateUser", icon: "person", tone: "success" },
  complete_deletion: { decision: "completeDeletion", icon: "trash", tone: "neutral" },
  create_admin: { decision: "createAdmin", icon: "key", tone: "neutral" },
};

export function AuditLogScreen({ route }: ScreenProps<"AuditLog">): ReactElement {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  const entries = useAuditLog(userId);
  return (
    <Screen
      header={<StackHeader title={t(userId ? "admin.people.history" : "admin.audit.title")} />}
    >
      <PagedList
        query={entries}
        renderItem={({ item }) => <AuditEntryRow entry={item} />}
        ItemSeparatorComponent={Divider}
        emptyState={
          <StateView
            illustration="clipboard"
            title={t("admin.audit.emptyTitle")}
            message={t("admin.audit.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function AuditEntryRow({ entry }: { entry: AuditEntryPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTime, joinParts } = useFormatter();
  const { decision, ...appearance } = ACTION_APPEARANCES[entry.action];
  const { affectedUser } = entry;
  const subject = joinParts(affectedUser && getContactName(t, affectedUser), entry.detail);
  const author = t("admin.audit.author", { name: getContactName(t, entry.admin) });
  return (
    <ListRow
      {...appearance}
      title={t(`admin.decisions.${decision}.done`)}
      subtitle={`${subject}\n${joinParts(author, formatDateTime(entry.createdAt))}`}
      onPress={affectedUser ? () => navigate("AdminUser", { userId: affectedUser.id }) : undefined}
    />
  );
}
