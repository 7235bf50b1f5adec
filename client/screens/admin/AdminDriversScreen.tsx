import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReviewEmptyState, type ReviewStatus, ReviewStatusFilter } from "@/components/admin/Review";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useAdminDrivers } from "@/hooks/admin/useReviewQueries";
import { useFormatter } from "@/hooks/useFormatter";
import type { ScreenProps } from "@/navigation/types";

export function AdminDriversScreen({ navigation }: ScreenProps<"AdminDrivers">): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime, joinParts } = useFormatter();
  const [status, setStatus] = useState<ReviewStatus>("pending");
  const drivers = useAdminDrivers(status);
  return (
    <Screen header={<StackHeader title={t("admin.drivers.title")} />}>
      <PagedList
        query={drivers}
        header={<ReviewStatusFilter value={status} onChange={setStatus} />}
        renderItem={({ item: driver }) => (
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
        ItemSeparatorComponent={Divider}
        emptyState={<ReviewEmptyState status={status} />}
      />
    </Screen>
  );
}
