import { useEffect, useRef } from "react";

import { invalidateThreadHeaders, storeThread } from "@/api/chatCache";
import type { SubjectReference } from "@/api/generated";
import { applyMessageEvent } from "@/api/messageQueue";
import { startMessageSender } from "@/api/messageSender";
import { useSocketEvent } from "@/hooks/realtime/useSocketEvent";
import { useServices } from "@/hooks/useServices";

/** Sends the message queue, and applies socket events to the cached threads. */
export function useChatSync(): void {
  const { photos } = useServices();
  const jobFingerprints = useRef(new Map<string, string>());

  // No `thread:update` is sent when a job ends or changes driver.
  function invalidateOnChange(subject: SubjectReference, watchedValues: unknown[]): void {
    const fingerprint = JSON.stringify(watchedValues);
    if (jobFingerprints.current.get(subject.id) === fingerprint) return;
    jobFingerprints.current.set(subject.id, fingerprint);
    invalidateThreadHeaders(subject);
  }

  useEffect(() => startMessageSender(photos), [photos]);
  useSocketEvent("message:new", (event) => applyMessageEvent(photos, event));
  useSocketEvent("thread:update", storeThread);
  useSocketEvent("ride:update", ({ id, driverId, endedAt }) =>
    invalidateOnChange({ type: "ride", id }, [driverId, endedAt]),
  );
  useSocketEvent("order:update", ({ id, courierId, isVendorDelivery, endedAt }) =>
    invalidateOnChange({ type: "order", id }, [courierId, isVendorDelivery, endedAt]),
  );
}
