import type { DriverAssignmentPublic, OfferPublic } from "@/api/generated";
import { getDriverAssignmentOptions } from "@/api/generated/@tanstack/react-query.gen";
import { invalidateTags, queryClient } from "@/api/queryClient";
import { getServerTime } from "@/api/serverTime";
import { useDriverStore } from "@/stores/driver";

export function getCachedAssignment(): DriverAssignmentPublic | undefined {
  return queryClient.getQueryData(getDriverAssignmentOptions().queryKey);
}

export function refetchAssignment(): void {
  void queryClient.invalidateQueries({ queryKey: getDriverAssignmentOptions().queryKey });
}

export function updateAssignment(changes: Partial<DriverAssignmentPublic>): void {
  const { queryKey } = getDriverAssignmentOptions();
  queryClient.setQueryData(queryKey, (cached = { online: true, offer: null, job: null }) => ({
    ...cached,
    ...changes,
  }));
  // The response to a request that is in flight may predate `changes`.
  if (queryClient.isFetching({ queryKey })) refetchAssignment();
}

export function storeOffer(offer: OfferPublic): void {
  switch (offer.status) {
    case "open":
      return updateAssignment({ online: true, offer, job: null });
    case "accepted":
      return updateAssignment({ offer: null, job: { type: offer.jobType, id: offer.jobId } });
    case "released":
      removeAssignedJob(offer.jobId);
      return void invalidateTags("rides", "orders");
    case "finished":
      return removeAssignedJob(offer.jobId);
    default:
      if (getCachedAssignment()?.offer?.id === offer.id) updateAssignment({ offer: null });
      // The server may also have set the driver offline, which has no event of its own.
      if (offer.status !== "declined") refetchAssignment();
  }
}

export function isOfferExpired(offer: OfferPublic): boolean {
  return Date.parse(offer.expiresAt) <= getServerTime();
}

export function removeExpiredOffer(): void {
  const offer = getCachedAssignment()?.offer;
  if (offer && isOfferExpired(offer)) updateAssignment({ offer: null });
}

/** Records that the driver is free, and refetches the earnings. */
export function removeAssignedJob(jobId: string): void {
  if (getCachedAssignment()?.job?.id !== jobId) return;
  updateAssignment({ job: null });
  void invalidateTags("dispatch");
}

export function dismissJob(jobId: string): void {
  removeAssignedJob(jobId);
  useDriverStore.setState({ displayedJob: getCachedAssignment()?.job ?? null });
}
