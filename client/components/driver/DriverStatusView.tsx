import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DriverProfilePublic } from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { ApplicationStatusView } from "@/components/applications/ApplicationStatusView";
import { VehicleCard } from "@/components/driver/VehicleCard";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/Screen";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useAvailability } from "@/hooks/driver/useAvailability";
import { useRefreshControl } from "@/hooks/useRefreshControl";

interface DriverStatusViewProps {
  header: ReactNode;
  profile: DriverProfilePublic;
}

export function DriverStatusView({ header, profile }: DriverStatusViewProps): ReactElement {
  const { navigate } = useNavigation();
  const refreshControl = useRefreshControl(() => invalidateTags("drivers", "profile"));

  function openForm(): void {
    navigate("DriverApplicationForm");
  }

  return (
    <ScrollScreen header={header} refreshControl={refreshControl}>
      <ApplicationStatusView
        applicantRole="driver"
        application={profile}
        pendingAction={{ variant: "outline", onPress: openForm }}
        onReapply={openForm}
      />
      <VehicleCard profile={profile} />
      {profile.status === "approved" && <ChangeVehicleButton onOffline={openForm} />}
    </ScrollScreen>
  );
}

function ChangeVehicleButton({ onOffline }: { onOffline: () => void }): ReactElement {
  const { t } = useTranslation();
  const availability = useAvailability();

  async function confirmChange(): Promise<void> {
    const isConfirmed = await confirmAction({
      variant: "primary",
      title: t("driver.changeVehicle.title"),
      message: t("driver.changeVehicle.message"),
      confirmLabel: t("common.actions.continue"),
    });
    if (isConfirmed) availability.mutate(false, { onSuccess: onOffline });
  }

  return (
    <Button
      variant="outline"
      label={t("driver.changeVehicle.action")}
      isLoading={availability.isPending}
      onPress={confirmChange}
    />
  );
}
