import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RidePublic } from "@/api/generated";
import { DriverCard } from "@/components/jobs/DriverCard";
import { FareChangeNotice } from "@/components/jobs/FareChangeNotice";
import { JobHelpRows } from "@/components/jobs/JobHelpRows";
import { JobStatusBadge } from "@/components/jobs/JobStatusBadge";
import { getCancellationText } from "@/components/rides/cancellationText";
import { FinalFareBreakdown } from "@/components/rides/FareBreakdownCard";
import { RideStops } from "@/components/rides/RideStops";
import { StarRating, StarRatingInput } from "@/components/rides/StarRating";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useRepeatRequest } from "@/hooks/rides/useRepeatRequest";
import { useRateRide } from "@/hooks/rides/useRideMutations";
import { useFormatter } from "@/hooks/useFormatter";
import { getFareChange } from "@/lib/fareChange";

export function RideReceiptView({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const openRequest = useRepeatRequest(ride);
  const isCompleted = ride.status === "completed";
  return (
    <ScrollScreen
      header={<StackHeader title={t(`rides.titles.${ride.vehicleType}`)} />}
      footer={<Button label={t("rides.receipt.bookAgain")} onPress={openRequest} />}
    >
      <ReceiptSummary ride={ride} />
      <RideStops ride={ride} />
      {ride.driver && (
        <Card>
          <DriverCard driver={ride.driver} />
          {isCompleted && <Divider />}
          {isCompleted && <RatingRow ride={ride} />}
        </Card>
      )}
      <FareChangeNotice change={getFareChange(ride)} />
      {isCompleted && <FinalFareBreakdown ride={ride} />}
      <JobHelpRows counterpart={ride.driver} counterpartRole="driver" />
    </ScrollScreen>
  );
}

function ReceiptSummary({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatRupees } = useFormatter();
  const cancellation = ride.status === "cancelled" ? getCancellationText(t, ride) : null;
  return (
    <Column gap="xs">
      <Row>
        <AppText variant="small" color="textSecondary" flex>
          {formatDateTime(ride.createdAt)}
        </AppText>
        <JobStatusBadge status={ride.status} />
      </Row>
      {ride.finalFare !== null && (
        <AppText variant="amount">{formatRupees(ride.finalFare)}</AppText>
      )}
      {ride.status === "no_driver" && (
        <AppText variant="title">{t("rides.noDriver.title")}</AppText>
      )}
      {cancellation && (
        <>
          <AppText variant="title">{cancellation.title}</AppText>
          <AppText color="textSecondary">{cancellation.message}</AppText>
        </>
      )}
    </Column>
  );
}

function RatingRow({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  if (ride.rating === null) return <RatingForm rideId={ride.id} />;
  return (
    <Row>
      <AppText variant="small" color="textSecondary" flex>
        {t("rides.receipt.yourRating")}
      </AppText>
      <StarRating value={ride.rating} />
    </Row>
  );
}

function RatingForm({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const [rating, setRating] = useState(0);
  const submission = useRateRide(rideId);
  return (
    <Column gap="xs" align="center">
      <AppText variant="smallLabel">{t("rides.receipt.rate")}</AppText>
      <StarRatingInput value={rating} onChange={setRating} />
      {rating > 0 && (
        <Button
          variant="secondary"
          label={t("rides.rating.submit")}
          isLoading={submission.isPending}
          onPress={() => submission.mutate(rating)}
        />
      )}
    </Column>
  );
}
