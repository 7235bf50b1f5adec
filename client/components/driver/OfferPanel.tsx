import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Leg, OfferPublic } from "@/api/generated";
import { CountdownRing } from "@/components/driver/CountdownRing";
import { DeliveryCash } from "@/components/driver/DeliveryCash";
import { TripStops } from "@/components/jobs/TripStops";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { useIsInputDelayed } from "@/hooks/driver/useIsInputDelayed";
import { useOfferAnswer } from "@/hooks/driver/useOfferAnswer";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";

export function OfferPanel({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatRupees, formatDistance, formatDuration, joinParts } = useFormatter();
  const isDelivery = offer.jobType === "delivery";
  const title = t(`driver.offer.${isDelivery ? "delivery" : offer.vehicleType}`);
  const pickupName = t(isDelivery ? "driver.stops.restaurant" : "jobs.pickup");
  const pickupLabel = offer.restaurantName ?? offer.pickup.label;
  useAnnouncement(joinParts(title, formatRupees(offer.earning), pickupLabel));

  function describeLeg(name: string, leg: Leg): string {
    return joinParts(name, formatDistance(leg.distanceKm), formatDuration(leg.durationMin));
  }

  return (
    <>
      <Row>
        <Column flex align="flex-start">
          <Badge tone="success" label={title} />
          <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatRupees(offer.earning)}
          </AppText>
        </Column>
        <CountdownRing startsAt={offer.createdAt} endsAt={offer.expiresAt} />
      </Row>
      {isDelivery && <DeliveryCash cash={offer} />}
      <TripStops
        pickup={{ title: pickupLabel, subtitle: describeLeg(pickupName, offer.approach) }}
        dropoff={{
          title: offer.dropoff.label,
          subtitle: describeLeg(t("driver.stops.trip"), offer.trip),
        }}
      />
    </>
  );
}

export function OfferActions({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const answer = useOfferAnswer(offer);
  const isConnected = useIsOnline();
  const isInputDelayed = useIsInputDelayed();
  const isDisabled = !isConnected || isInputDelayed || answer.isPending;
  return (
    <Row gap="sm" align="stretch">
      <Button
        variant="outline"
        label={t("driver.offer.decline")}
        disabled={isDisabled}
        onPress={() => answer.mutate("declined")}
      />
      <Button
        flex
        label={t("driver.offer.accept")}
        disabled={isDisabled}
        isLoading={answer.isPending && answer.variables === "accepted"}
        onPress={() => answer.mutate("accepted")}
      />
    </Row>
  );
}
