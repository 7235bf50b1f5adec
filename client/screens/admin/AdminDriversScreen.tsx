import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ApplicationList } from "@/components/admin/ApplicationList";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useAdminDrivers } from "@/hooks/admin/useReviewQueries";
import { useFormatter } from "@/hooks/useFormatter";
import type { ApplicationStatus } from "@/lib/backOffice";
import type { ScreenProps } from "@/navigation/types";

export function AdminDriversScreen({ navigation }: ScreenProps<"AdminDrivers">): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, joinParts } = useFormatter();
  const [status, setStatus] = useState<ApplicationStatus>("pending");
  const drivers = useAdminDrivers(status);
  return (
    <Screen header={<StackHeader title={t("admin.drivers.title")} />}>
      <ApplicationList
        query={drivers}
        status={status}
        onStatusChange={setStatus}
        renderRow={(driver) => (
          <ListRow
            leading={<Avatar name={driver.name} photoUrl={driver.photoUrl} />}
            title={driver.name}
            subtitle={joinParts(
              t(`jobs.vehicles.${driver.vehicleType}`),
              driver.plate,
              driver.status === "pending" && formatRelativeTime(driver.appliedAt),
            )}
            trailing={
              <View>
                {driver.online && <Badge tone="success" label={t("admin.drivers.online")} />}
              </View>
            }
            onPress={() => navigation.navigate("AdminDriver", { driverId: driver.id })}
          />
        )}
      />
    </Screen>
  );
}
