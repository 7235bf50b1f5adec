import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AdminReportPublic } from "@/api/generated";
import { ContactRow } from "@/components/admin/ContactRow";
import { DecisionButton } from "@/components/admin/DecisionButton";
import { Thumbnail } from "@/components/admin/Thumbnail";
import { UserText } from "@/components/chat/UserText";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatter } from "@/hooks/useFormatter";

export function ReportCard({ report }: { report: AdminReportPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeTime } = useFormatter();
  const { listing } = report;
  const isOpen = report.status === "open";
  const isListingRemoved = listing?.status === "removed";
  return (
    <Card>
      <Row wrap justify="space-between">
        <Badge
          tone={isOpen ? "danger" : "neutral"}
          icon="flag"
          label={t(`reports.reasons.${report.reason}`)}
        />
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(report.createdAt)}
        </AppText>
      </Row>
      {report.note ? <UserText text={report.note} /> : null}
      <Column>
        <Divider />
        {listing && (
          <ListRow
            leading={<Thumbnail url={listing.thumbnailUrl} placeholder="parcel" />}
            title={listing.title}
            subtitle={isListingRemoved ? t("admin.decisions.removeListing.done") : undefined}
            onPress={() => navigate("Listing", { listingId: listing.id })}
          />
        )}
        <ContactRow
          contact={report.reportedUser}
          caption={t(listing ? "admin.reports.seller" : "admin.reports.reportedUser")}
        />
        <ContactRow contact={report.reporter} caption={t("admin.reports.reporter")} />
      </Column>
      {isOpen && (
        <Row gap="sm" align="stretch">
          {listing && !isListingRemoved && (
            <DecisionButton flex size="compact" decision="removeListing" targetId={listing.id} />
          )}
          <DecisionButton flex size="compact" decision="closeReport" targetId={report.id} />
        </Row>
      )}
    </Card>
  );
}
