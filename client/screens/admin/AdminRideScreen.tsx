import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DecisionButton } from "@/components/admin/DecisionButton";
import { DetailScreen } from "@/components/admin/DetailScreen";
import { JobDetails } from "@/components/admin/JobDetails";
import { Card } from "@/components/ui/Card";
import { ValueRow } from "@/components/ui/ValueRow";
import { useAdminRide } from "@/hooks/admin/useLiveQueries";
import { useFormatter } from "@/hooks/useFormatter";
import type { ScreenProps } from "@/navigation/types";

export function AdminRideScreen({ route }: ScreenProps<"AdminRide">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatRupees, joinParts } = useFormatter();
  const query = useAdminRide(route.params.rideId);
  return (
    <DetailScreen
      title={t("admin.jobs.ride")}
      query={query}
      renderFooter={({ id, endedAt }) =>
        !endedAt && <DecisionButton decision="cancelRide" targetId={id} />
      }
    >
      {(ride) => (
        <>
          <JobDetails
            job={ride}
            driverCaption={t("admin.roles.driver")}
            endMessage={
              ride.cancelledBy &&
              joinParts(t(`admin.jobs.cancelledBy.${ride.cancelledBy}`), ride.endReason)
            }
          />
          <Card>
            <ValueRow label={t("admin.jobs.booked")} value={formatDateTime(ride.createdAt)} />
            <ValueRow
              label={t(`jobs.vehicles.${ride.vehicleType}`)}
              value={formatDistance(ride.distanceKm)}
            />
            <ValueRow
              isTotal
              label={t(ride.finalFare === null ? "admin.jobs.estimate" : "admin.jobs.fare")}
              value={formatRupees(ride.finalFare ?? ride.fareEstimate)}
            />
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
