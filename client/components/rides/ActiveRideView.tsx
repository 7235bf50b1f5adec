import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { RidePublic } from "@/api/generated";
import { MapScreen } from "@/components/map/MapScreen";
import { DriverPanel } from "@/components/rides/DriverPanel";
import { RideStops } from "@/components/rides/RideStops";
import { SafetyButton } from "@/components/rides/SafetyButton";
import { SearchPanel } from "@/components/rides/SearchPanel";
import { SearchPulse } from "@/components/rides/SearchPulse";
import { TrackingFooter } from "@/components/rides/TrackingFooter";
import { TrackingMap } from "@/components/rides/TrackingMap";
import { IconButton } from "@/components/ui/IconButton";

export function ActiveRideView({ ride }: { ride: RidePublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { driver } = ride;
  const [hadDriver, setHadDriver] = useState(false);
  if (driver && !hadDriver) setHadDriver(true);

  return (
    <MapScreen
      map={
        <>
          <TrackingMap ride={ride} />
          {!driver && <SearchPulse />}
        </>
      }
      topControls={
        <>
          <IconButton
            variant="floating"
            icon="chevron-down"
            label={t("common.actions.back")}
            onPress={navigation.goBack}
          />
          {driver && <SafetyButton ride={ride} driver={driver} />}
        </>
      }
      dataSaverCard={<RideStops ride={ride} />}
      footer={<TrackingFooter ride={ride} />}
    >
      {driver ? (
        <DriverPanel ride={ride} driver={driver} />
      ) : (
        <SearchPanel ride={ride} isRestarted={hadDriver} />
      )}
    </MapScreen>
  );
}
