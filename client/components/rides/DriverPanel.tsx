import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DriverCardPublic, RidePublic } from "@/api/generated";
import { JobChatButton } from "@/components/chat/JobChatButton";
import { DriverCard } from "@/components/jobs/DriverCard";
import { LiveEtaBadge } from "@/components/jobs/EtaBadge";
import { StalePositionNotice } from "@/components/jobs/StalePositionNotice";
import { StatusHeading } from "@/components/rides/StatusHeading";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { ProgressSegments } from "@/components/ui/ProgressSegments";
import { useShareTrip } from "@/hooks/rides/useShareTrip";
import { useFormatter } from "@/hooks/useFormatter";
import { useLinks } from "@/hooks/useLinks";
import { getJobProgress } from "@/lib/activity";

const ACTION_BUTTON_PROPS = { variant: "secondary", size: "compact", flex: true } as const;

interface DriverPanelProps {
  ride: RidePublic;
  driver: DriverCardPublic;
}

export function DriverPanel({ ride, driver }: DriverPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { openDialer } = useLinks();
  const shareTrip = useShareTrip(ride, driver);
  const { phone } = driver;
  const phase = getTrackingPhase(ride);
  const textValues = {
    name: driver.name.split(" ")[0],
    pickup: ride.pickup.label,
    dropoff: ride.dropoff.label,
  };
  return (
    <>
      <StatusHeading
        title={t(`rides.tracking.${phase}.title`, textValues)}
        subtitle={t(`rides.tracking.${phase}.subtitle`, textValues)}
        trailing={phase !== "atPickup" && <LiveEtaBadge job={ride} />}
      />
      <ProgressSegments {...getJobProgress("ride", ride.status)} />
      <StalePositionNotice job={ride} />
      {phase === "atPickup" && ride.noShowAt ? (
        <Notice
          tone="neutral"
          icon="time"
          message={t("rides.tracking.waitsUntil", { time: formatTime(ride.noShowAt) })}
        />
      ) : null}
      <DriverCard driver={driver} />
      <Row gap="sm" align="stretch">
        {phone && (
          <Button
            {...ACTION_BUTTON_PROPS}
            icon="call"
            label={t("common.actions.call")}
            onPress={() => openDialer(phone)}
          />
        )}
        <JobChatButton variant="pill" subject={{ type: "ride", id: ride.id }} />
        <Button
          {...ACTION_BUTTON_PROPS}
          icon="share-social"
          label={t("rides.tracking.share")}
          onPress={shareTrip}
        />
      </Row>
    </>
  );
}

function getTrackingPhase(ride: RidePublic): "accepted" | "arriving" | "atPickup" | "inProgress" {
  if (ride.status === "in_progress") return "inProgress";
  if (ride.status !== "arriving") return "accepted";
  // The driver's button can set `arriving` from any distance; `noShowAt` needs a nearby position.
  return ride.noShowAt ? "atPickup" : "arriving";
}
