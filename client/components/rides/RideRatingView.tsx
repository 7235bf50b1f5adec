import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RidePublic } from "@/api/generated";
import { AmountCard } from "@/components/jobs/AmountCard";
import { FareChangeNotice } from "@/components/jobs/FareChangeNotice";
import { FinalFareBreakdown } from "@/components/rides/FareBreakdownCard";
import { StarRatingInput } from "@/components/rides/StarRating";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useRateRide } from "@/hooks/rides/useRideMutations";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { getFareChange } from "@/lib/fareChange";
import { showToast } from "@/stores/toast";

export function RideRatingView({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rating, setRating] = useState(0);
  const submission = useRateRide(ride.id, handleRated);
  const driverName = ride.driver?.name || t("common.deletedUser");
  const title = t("rides.rating.title");
  useAnnouncement(title);

  function handleRated(): void {
    showToast({ kind: "success", message: t("rides.rating.thanks") });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <Row gap="sm" align="stretch">
          <Button variant="outline" label={t("rides.rating.skip")} onPress={navigation.goBack} />
          <Button
            flex
            label={t("rides.rating.submit")}
            disabled={rating === 0}
            isLoading={submission.isPending}
            onPress={() => submission.mutate(rating)}
          />
        </Row>
      }
    >
      <AmountCard
        title={t("rides.rating.payDriver")}
        amount={ride.finalFare ?? ride.fareEstimate}
      />
      <FareChangeNotice change={getFareChange(ride)} />
      <Column gap="sm" align="center">
        <Avatar size={96} name={ride.driver?.name ?? ""} photoUrl={ride.driver?.photoUrl} />
        <AppText variant="heading" align="center">
          {t("rides.rating.question", { name: driverName })}
        </AppText>
        <StarRatingInput value={rating} onChange={setRating} />
      </Column>
      <FinalFareBreakdown ride={ride} />
    </ScrollScreen>
  );
}
