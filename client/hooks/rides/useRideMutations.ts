import { StackActions, useNavigation } from "@react-navigation/native";
import { hashKey, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";

import { getErrorBody } from "@/api/errors";
import {
  cancelRide,
  closeOverdueRide,
  createRide,
  rateRide,
  type RideCreate,
  type RidePublic,
} from "@/api/generated";
import { getProfileOptions } from "@/api/generated/@tanstack/react-query.gen";
import { storeRide } from "@/api/jobCache";
import { INLINE_ERROR_OPTIONS, invalidateTags, queryClient } from "@/api/queryClient";
import { RIDE_ESTIMATE_QUERY_KEY } from "@/hooks/rides/useRideQueries";
import { usePermissions } from "@/hooks/usePermissions";
import { useServices } from "@/hooks/useServices";
import { createClientId } from "@/lib/clientId";
import { useRideDefaultsStore } from "@/stores/rideDefaults";

type Booking = Omit<RideCreate, "clientId">;

/** Books a ride and replaces the calling screen with its tracking. */
export function useBookRide(): UseMutationResult<RidePublic, Error, Booking> {
  const navigation = useNavigation();
  const { attention } = useServices();
  const { suggestPermission } = usePermissions();
  const getClientId = useBookingClientId();
  return useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: async (booking) =>
      (await createRide({ body: { ...booking, clientId: getClientId(booking) } })).data,
    onSuccess: (ride) => {
      storeRide(ride);
      saveBookingDefaults(ride);
      attention.playSuccessHaptic();
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace("RideTracking", { rideId: ride.id }));
      }
      void suggestPermission("notifications");
    },
    onError: refetchRejectedData,
  });
}

/**
 * A retry repeats its `clientId`. A changed booking gets a new one, because the server answers a
 * known `clientId` with the earlier ride.
 */
function useBookingClientId(): (booking: Booking) => string {
  const lastAttempt = useRef<{ bookingHash: string; clientId: string }>(null);
  return (booking) => {
    const bookingHash = hashKey([booking]);
    if (lastAttempt.current?.bookingHash !== bookingHash) {
      lastAttempt.current = { bookingHash, clientId: createClientId() };
    }
    return lastAttempt.current.clientId;
  };
}

export function isFareChangedError(error: unknown): boolean {
  return getErrorBody(error)?.code === "fare_changed";
}

function saveBookingDefaults({ vehicleType, driverMayCall }: RidePublic): void {
  useRideDefaultsStore.setState({ vehicleType });
  queryClient.setQueryData(
    getProfileOptions().queryKey,
    (profile) => profile && { ...profile, driverMayCall },
  );
}

function refetchRejectedData(error: Error): void {
  if (isFareChangedError(error)) {
    void queryClient.resetQueries({ queryKey: RIDE_ESTIMATE_QUERY_KEY });
  } else {
    // The user may have a ride: an earlier one, or this one if only the response was lost.
    void invalidateTags("activity");
  }
}

export function useCancelRide(rideId: string): UseMutationResult<void, Error, void> {
  return useRideMutation(() => cancelRide({ path: { ride_id: rideId } }));
}

export function useCloseOverdueRide(rideId: string): UseMutationResult<void, Error, void> {
  return useRideMutation(() => closeOverdueRide({ path: { ride_id: rideId } }));
}

/** Storing the rated ride unmounts the caller, so a callback of `mutate` would not run. */
export function useRateRide(
  rideId: string,
  onRated?: () => void,
): UseMutationResult<void, Error, number> {
  return useRideMutation(
    (rating) => rateRide({ path: { ride_id: rideId }, body: { rating } }),
    onRated,
  );
}

function useRideMutation<Input>(
  sendRequest: (input: Input) => Promise<{ data: RidePublic }>,
  onSuccess?: () => void,
): UseMutationResult<void, Error, Input> {
  return useMutation({
    mutationFn: async (input) => storeRide((await sendRequest(input)).data),
    onSuccess,
    // A rejected transition means that the cached ride is out of date.
    onError: () => void invalidateTags("rides"),
  });
}
