import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TrackingNotice } from "@/components/driver/TrackingNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Circle } from "@/components/ui/Circle";
import { Illustration } from "@/components/ui/Illustration";
import { Column, Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { useAvailability } from "@/hooks/driver/useAvailability";
import { useVehicleType } from "@/hooks/driver/useDriverQueries";
import { useIsOnline } from "@/hooks/useConnection";
import { useDriverStore, useTrackingStore } from "@/stores/driver";

export function IdlePanel({ isAvailable }: { isAvailable: boolean }): ReactElement {
  const { t } = useTranslation();
  const vehicleType = useVehicleType();
  const isConnected = useIsOnline();
  const availability = useAvailability();
  const hasChosenOnline = useDriverStore((state) => state.hasChosenOnline);
  const hasTrackingFailed = useTrackingStore((state) => state.hasFailed);
  const availableStatus = isConnected && !hasTrackingFailed ? "waiting" : "paused";
  const status = isAvailable ? availableStatus : "offline";

  return (
    <>
      <Row gap="lg">
        <Circle size={64} color={status === "waiting" ? "primaryTint" : "surface"}>
          <Illustration name={status === "paused" ? "antenna" : vehicleType} size={42} />
        </Circle>
        <Column flex>
          <AppText role="heading" variant="title">
            {t(`driver.idle.${status}.title`)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t(`driver.idle.${status}.message`)}
          </AppText>
        </Column>
      </Row>
      <TrackingNotice />
      {!isAvailable && hasChosenOnline && <Notice message={t("driver.idle.setOffline")} />}
      {!isAvailable && (
        <Button
          icon="power"
          label={t("driver.idle.goOnline")}
          disabled={!isConnected}
          isLoading={availability.isPending}
          onPress={() => availability.mutate(true)}
        />
      )}
    </>
  );
}
