import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DriverCardPublic } from "@/api/generated";
import { Plate } from "@/components/jobs/Plate";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { useFormatter } from "@/hooks/useFormatter";

const NO_BREAK_SPACE = "\u00A0";

interface DriverCardProps {
  driver: DriverCardPublic;
  /** Replaces the framed plate. The second line then has only the vehicle type and the plate. */
  trailing?: ReactNode;
}

export function DriverCard({ driver, trailing }: DriverCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Avatar name={driver.name} photoUrl={driver.photoUrl} />
      <Column flex>
        <AppText variant="label" numberOfLines={2}>
          {driver.name || t("common.deletedUser")}
        </AppText>
        {trailing ? <PlateLine driver={driver} /> : <RatingLine driver={driver} />}
      </Column>
      {trailing || (driver.plate ? <Plate plate={driver.plate} /> : null)}
    </Row>
  );
}

function PlateLine({ driver }: { driver: DriverCardPublic }): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  return (
    <AppText variant="small" color="textSecondary">
      {joinParts(
        t(`jobs.vehicles.${driver.vehicleType}`),
        driver.plate.replaceAll(" ", NO_BREAK_SPACE),
      )}
    </AppText>
  );
}

function RatingLine({ driver }: { driver: DriverCardPublic }): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  return (
    <Row gap="xs" align="baseline">
      <Icon name="star" size={14} color="accent" />
      <AppText variant="small" color="textSecondary" numberOfLines={3} flex>
        {joinParts(
          driver.rating?.toFixed(1) ?? t("jobs.newDriver"),
          `${driver.vehicleColor} ${driver.vehicleModel}`.trim(),
        )}
      </AppText>
    </Row>
  );
}
