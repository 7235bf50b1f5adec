import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import type { RideOptionPublic } from "@/api/generated";
import { BookingNotice } from "@/components/rides/BookingNotice";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useActiveJobs } from "@/hooks/activity/useActivity";
import { useBookRide } from "@/hooks/rides/useRideMutations";
import type { TripDraft } from "@/hooks/rides/useTripDraft";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";

interface BookingFooterProps {
  draft: TripDraft;
  option: RideOptionPublic | undefined;
  driverMayCall: boolean;
}

/** The next step of a ride request: open the active ride, choose a missing stop, or book. */
export function BookingFooter({ draft, option, driverMayCall }: BookingFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, joinParts } = useFormatter();
  const isOnline = useIsOnline();
  const { reset: resetBooking, ...booking } = useBookRide();
  const activeRide = useActiveJobs().find((job) => job.type === "ride");
  const { pickup, dropoff } = draft;
  const isBooking = booking.isPending || booking.isSuccess;

  // An error applies only to the stops that it was returned for.
  useEffect(() => resetBooking(), [pickup?.lat, dropoff?.lat, resetBooking]);

  function bookRide(): void {
    if (!pickup || !dropoff || !option) return;
    const { vehicleType, fareEstimate } = option;
    booking.mutate({ pickup, dropoff, vehicleType, driverMayCall, expectedFare: fareEstimate });
  }

  if (activeRide && !isBooking) return <ActiveRideFooter rideId={activeRide.id} />;
  if (!pickup && draft.locationErrorMessage) {
    return <Button label={t("rides.request.choosePickup")} onPress={draft.choosePickup} />;
  }
  if (!dropoff) {
    return <Button label={t("rides.request.chooseDropoff")} onPress={draft.chooseDropoff} />;
  }
  return (
    <>
      <BookingNotice error={booking.error} />
      <Button
        label={
          option
            ? joinParts(
                t(`rides.request.book.${option.vehicleType}`),
                formatRupees(option.fareEstimate),
              )
            : t("rides.request.book.unpriced")
        }
        disabled={!option || !isOnline}
        isLoading={isBooking}
        onPress={bookRide}
      />
    </>
  );
}

function ActiveRideFooter({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Notice message={t("rides.request.activeRide")} />
      <Button
        label={t("rides.request.openActiveRide")}
        onPress={() => navigation.dispatch(StackActions.replace("RideTracking", { rideId }))}
      />
    </>
  );
}
