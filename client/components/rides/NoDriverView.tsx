import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import type { RidePublic } from "@/api/generated";
import { BookingNotice } from "@/components/rides/BookingNotice";
import { RideStops } from "@/components/rides/RideStops";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useRepeatRequest } from "@/hooks/rides/useRepeatRequest";
import { isFareChangedError, useBookRide } from "@/hooks/rides/useRideMutations";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";
import { showToast } from "@/stores/toast";

export function NoDriverView({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  const isOnline = useIsOnline();
  const booking = useBookRide();
  const openRequest = useRepeatRequest(ride);
  const title = t("rides.noDriver.title");
  useAnnouncement(title);

  function handleBookingError(error: Error): void {
    if (!isFareChangedError(error)) return;
    showToast({ kind: "error", message: getErrorMessage(error) });
    openRequest();
  }

  function retryBooking(): void {
    const { pickup, dropoff, vehicleType, driverMayCall, fareEstimate } = ride;
    booking.mutate(
      { pickup, dropoff, vehicleType, driverMayCall, expectedFare: fareEstimate },
      { onError: handleBookingError },
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t(`rides.titles.${ride.vehicleType}`)} />}
      footer={
        <>
          <BookingNotice error={booking.error} />
          <Button
            label={joinParts(t("rides.noDriver.retry"), formatRupees(ride.fareEstimate))}
            disabled={!isOnline}
            isLoading={booking.isPending}
            onPress={retryBooking}
          />
          <Button
            variant="link"
            size="compact"
            label={t("rides.noDriver.change")}
            onPress={openRequest}
          />
        </>
      }
    >
      <StateView illustration="hourglass" title={title} message={t("rides.noDriver.message")} />
      <RideStops ride={ride} />
    </ScrollScreen>
  );
}
