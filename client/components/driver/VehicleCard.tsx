import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DriverProfilePublic } from "@/api/generated";
import { Plate } from "@/components/jobs/Plate";
import { Illustration } from "@/components/ui/Illustration";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";

export function VehicleCard({ profile }: { profile: DriverProfilePublic }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<Illustration name={profile.vehicleType} size={40} />}
        title={profile.vehicleModel}
        subtitle={profile.vehicleColor}
        trailing={<Plate plate={profile.plate} />}
      />
      {profile.rating !== null && (
        <ListRow
          icon="star"
          tone="warning"
          title={profile.rating.toFixed(1)}
          subtitle={t("driver.ratingCount", { count: profile.ratingCount })}
        />
      )}
    </RowGroup>
  );
}
