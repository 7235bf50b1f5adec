import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RidePublic } from "@/api/generated";
import { getCancellationText } from "@/components/rides/cancellationText";
import { RideStops } from "@/components/rides/RideStops";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useRepeatRequest } from "@/hooks/rides/useRepeatRequest";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function CancelledRideView({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRequest = useRepeatRequest(ride);
  const text = getCancellationText(t, ride);
  useAnnouncement(text.title);
  return (
    <ScrollScreen
      header={<StackHeader title={t(`rides.titles.${ride.vehicleType}`)} />}
      footer={
        <>
          <Button label={t("rides.receipt.bookAgain")} onPress={openRequest} />
          <Button
            variant="link"
            size="compact"
            label={t("common.actions.done")}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <StateView illustration="noEntry" {...text} />
      <RideStops ride={ride} />
    </ScrollScreen>
  );
}
