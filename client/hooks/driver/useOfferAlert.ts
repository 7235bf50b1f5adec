import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

import { isOfferExpired, removeExpiredOffer } from "@/api/driverAssignment";
import type { OfferPublic } from "@/api/generated";
import { useNotificationNavigation } from "@/hooks/notifications/useNotificationNavigation";
import { useServices } from "@/hooks/useServices";
import { dismissSheet } from "@/stores/sheet";

const EXPIRY_CHECK_INTERVAL_MS = 250;

/** Opens the Drive tab for a new offer, and rings until the offer closes or expires. */
export function useOfferAlert(offer: OfferPublic | null | undefined): void {
  const { attention } = useServices();
  const openTarget = useNotificationNavigation();
  const openOfferId = offer && !isOfferExpired(offer) ? offer.id : null;

  const openDriveTab = useEffectEvent(() => {
    dismissSheet();
    Keyboard.dismiss();
    openTarget({ target: "driver_offer", targetId: null });
  });

  useEffect(() => {
    if (!openOfferId) return;
    openDriveTab();
    return attention.startRinging();
  }, [openOfferId, attention]);

  useEffect(() => {
    if (!offer) return;
    removeExpiredOffer();
    // An interval, because any response can correct the offset of the server's clock.
    const timer = setInterval(removeExpiredOffer, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [offer]);
}
