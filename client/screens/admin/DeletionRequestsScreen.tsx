import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AdminDeletionRequestPublic } from "@/api/generated";
import { getServerTime } from "@/api/serverTime";
import { CardList } from "@/components/admin/CardList";
import { ContactRow } from "@/components/admin/ContactRow";
import { DecisionButton } from "@/components/admin/DecisionButton";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { ValueRow } from "@/components/ui/ValueRow";
import { useDeletionRequests } from "@/hooks/admin/useReviewQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { describeDeletionDeadline, getContactName } from "@/lib/backOffice";

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = useDeletionRequests();
  return (
    <Screen
      header={<StackHeader title={t("admin.deletions.title")} />}
      offlineMessage={t("admin.offline")}
    >
      <CardList
        query={requests}
        renderCard={(request) => <DeletionRequestCard request={request} />}
        emptyState={
          <StateView
            illustration="checkMark"
            title={t("admin.deletions.emptyTitle")}
            message={t("admin.deletions.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function DeletionRequestCard({ request }: { request: AdminDeletionRequestPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Card>
      <Column>
        <Row>
          <Badge icon="time" {...describeDeletionDeadline(t, request.dueAt, getServerTime())} />
        </Row>
        <ContactRow contact={request} />
      </Column>
      <ValueRow label={t("admin.deletions.requestedOn")} value={formatDate(request.requestedAt)} />
      <ValueRow label={t("admin.deletions.dueOn")} value={formatDate(request.dueAt)} />
      <DecisionButton
        size="compact"
        decision="completeDeletion"
        targetId={request.id}
        name={getContactName(t, request)}
      />
    </Card>
  );
}
