import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DriverMayCallRow } from "@/components/jobs/DriverMayCallRow";
import { MapScreen } from "@/components/map/MapScreen";
import { BookingFooter } from "@/components/rides/BookingFooter";
import { PaymentRow } from "@/components/rides/PaymentRow";
import { RequestMap } from "@/components/rides/RequestMap";
import { RequestStops } from "@/components/rides/RequestStops";
import { VehicleOptions } from "@/components/rides/VehicleOptions";
import { IconButton } from "@/components/ui/IconButton";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import { BackButton } from "@/components/ui/ScreenHeader";
import { useProfile } from "@/hooks/account/useProfile";
import { useRideEstimate } from "@/hooks/rides/useRideQueries";
import { useTripDraft } from "@/hooks/rides/useTripDraft";
import type { ScreenProps } from "@/navigation/types";
import { useRideDefaultsStore } from "@/stores/rideDefaults";

export function RideRequestScreen({ route }: ScreenProps<"RideRequest">): ReactElement {
  const { t } = useTranslation();
  const draft = useTripDraft(route.params);
  const lastVehicleType = useRideDefaultsStore((state) => state.vehicleType);
  const [vehicleType, setVehicleType] = useState(route.params?.vehicleType ?? lastVehicleType);
  const [driverMayCall, setDriverMayCall] = useState(useProfile().driverMayCall);
  const estimate = useRideEstimate(draft.pickup, draft.dropoff);
  const option = estimate.data?.find((candidate) => candidate.vehicleType === vehicleType);

  return (
    <MapScreen
      map={<RequestMap draft={draft} vehicleType={vehicleType} polyline={option?.polyline} />}
      topControls={<BackButton isFloating />}
      cornerControl={
        <IconButton
          variant="floating"
          icon="locate"
          label={t("rides.request.locate")}
          onPress={draft.locatePickup}
        />
      }
      dataSaverCard={
        <Column align="center">
          <Illustration name="map" size={56} />
        </Column>
      }
      footer={<BookingFooter draft={draft} option={option} driverMayCall={driverMayCall} />}
    >
      <RequestStops draft={draft} option={option} />
      {draft.dropoff && (draft.pickup || draft.isLocating) && (
        <VehicleOptions estimate={estimate} value={vehicleType} onChange={setVehicleType} />
      )}
      {option && (
        <Column>
          <DriverMayCallRow value={driverMayCall} onChange={setDriverMayCall} />
          <PaymentRow option={option} />
        </Column>
      )}
    </MapScreen>
  );
}
