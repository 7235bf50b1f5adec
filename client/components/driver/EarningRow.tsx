import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EarningPublic, VehicleType } from "@/api/generated";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Illustration } from "@/components/ui/Illustration";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatter } from "@/hooks/useFormatter";

interface EarningRowProps {
  earning: EarningPublic;
  vehicleType: VehicleType;
}

export function EarningRow({ earning, vehicleType }: EarningRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDistance, formatRupees, formatTime, joinParts } = useFormatter();
  const isRide = earning.jobType === "ride";
  return (
    <ListRow
      leading={
        <Circle size={48} color="surface">
          <Illustration name={isRide ? vehicleType : "food"} size={30} />
        </Circle>
      }
      title={earning.label}
      subtitle={joinParts(
        formatTime(earning.at),
        isRide ? formatDistance(earning.distanceKm) : t("driver.earnings.delivery"),
      )}
      trailing={<AppText variant="label">{formatRupees(earning.amount)}</AppText>}
      hasChevron={false}
      onPress={() => navigate("EarningDetails", { earning })}
    />
  );
}
