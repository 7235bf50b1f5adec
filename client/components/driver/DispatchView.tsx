import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DriverAssignmentPublic } from "@/api/generated";
import { AvailabilityCard } from "@/components/driver/AvailabilityCard";
import { DriverMap } from "@/components/driver/DriverMap";
import { IdlePanel } from "@/components/driver/IdlePanel";
import { OfferActions, OfferPanel } from "@/components/driver/OfferPanel";
import { MapScreen } from "@/components/map/MapScreen";
import { AppText } from "@/components/ui/AppText";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";

/** The Drive tab between jobs: offline, waiting, or deciding on an offer. */
export function DispatchView({ assignment }: { assignment: DriverAssignmentPublic }): ReactElement {
  const { t } = useTranslation();
  const { online, offer } = assignment;
  return (
    <MapScreen
      map={
        <DriverMap
          stop={
            offer ? { jobType: offer.jobType, kind: "pickup", position: offer.pickup } : undefined
          }
          polyline={offer?.approach.polyline}
        />
      }
      topControls={<AvailabilityCard isAvailable={online} />}
      dataSaverCard={
        !offer && (
          <Column gap="sm" align="center">
            <Illustration name="map" size={88} />
            <AppText variant="small" color="textSecondary" align="center">
              {t("driver.idle.dataSaver")}
            </AppText>
          </Column>
        )
      }
      footer={offer && <OfferActions key={offer.id} offer={offer} />}
    >
      {offer ? <OfferPanel offer={offer} /> : <IdlePanel isAvailable={online} />}
    </MapScreen>
  );
}
