import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { CancelJobButton } from "@/components/driver/CancelJobButton";
import { DeliveryCash } from "@/components/driver/DeliveryCash";
import { DriverMap } from "@/components/driver/DriverMap";
import { CustomerRow, OrderRow } from "@/components/driver/JobRows";
import { JobStops } from "@/components/driver/JobStops";
import { NextStepButton } from "@/components/driver/NextStepButton";
import { NoShowButton } from "@/components/driver/NoShowButton";
import { TrackingNotice } from "@/components/driver/TrackingNotice";
import { MapScreen } from "@/components/map/MapScreen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { ProgressSegments } from "@/components/ui/ProgressSegments";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLinks } from "@/hooks/useLinks";
import {
  ACTIVE_STAGES,
  type ActiveDriverJob,
  type ActiveStage,
  getNextStop,
} from "@/lib/driverJob";
import { dismissSheet } from "@/stores/sheet";

export function ActiveJobView({ job }: { job: ActiveDriverJob }): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useLinks();
  const stop = getNextStop(job);
  const stages: readonly ActiveStage[] = ACTIVE_STAGES[job.type];
  const title = t(`driver.stages.${job.stage}.title`);
  useAnnouncement(title);
  // A sheet about this job must not cover its result.
  useEffect(() => dismissSheet, []);

  return (
    <MapScreen
      map={
        <DriverMap
          stop={{ jobType: job.type, kind: job.isPickedUp ? "dropoff" : "pickup", position: stop }}
          polyline={job.polyline}
        />
      }
      topControls={
        <>
          <CancelJobButton job={job} />
          <Button
            icon="navigate"
            label={t("driver.job.navigate")}
            onPress={() => openDirections(stop)}
          />
        </>
      }
      dataSaverCard={<JobStops job={job} />}
      footer={<NextStepButton key={job.stage} job={job} />}
    >
      <Column>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {job.order && !job.isPickedUp && (
          <AppText variant="label">{job.order.restaurant.name}</AppText>
        )}
        <AppText variant="small" color="textSecondary">
          {stop.label}
        </AppText>
      </Column>
      <ProgressSegments stepCount={stages.length} completedCount={stages.indexOf(job.stage) + 1} />
      <TrackingNotice />
      {stop.note ? <Notice tone="neutral" icon="flag" message={stop.note} /> : null}
      {job.order && !job.isPickedUp && (
        <>
          <DeliveryCash cash={job} />
          <OrderRow order={job.order} />
        </>
      )}
      <CustomerRow job={job} />
      {job.order && job.isPickedUp && <OrderRow order={job.order} />}
      {job.noShowAt ? <NoShowButton rideId={job.id} noShowAt={job.noShowAt} /> : null}
    </MapScreen>
  );
}
