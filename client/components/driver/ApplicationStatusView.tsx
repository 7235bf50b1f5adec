import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { DriverProfilePublic, DriverStatus } from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { VehicleCard } from "@/components/driver/VehicleCard";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { StateView } from "@/components/ui/StateView";
import type { IllustrationName } from "@/constants/illustrations";
import { spacing } from "@/constants/theme";
import { useProfile } from "@/hooks/account/useProfile";
import { useAvailability } from "@/hooks/driver/useAvailability";
import { useNotificationNavigation } from "@/hooks/notifications/useNotificationNavigation";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLinks } from "@/hooks/useLinks";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useServiceInfo } from "@/hooks/useServiceInfo";

const ILLUSTRATIONS: Record<DriverStatus, IllustrationName> = {
  pending: "hourglass",
  approved: "checkMark",
  rejected: "clipboard",
  suspended: "noEntry",
};

interface ApplicationStatusViewProps {
  header: ReactNode;
  profile: DriverProfilePublic;
}

export function ApplicationStatusView({
  header,
  profile,
}: ApplicationStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(() => invalidateTags("drivers", "profile"));
  const { status, statusReason } = profile;
  const title = t(`driver.status.${status}.title`);
  useAnnouncement(title);
  useOnScreenTarget("driver_application");

  return (
    <ScrollScreen
      header={header}
      refreshControl={refreshControl}
      footer={<StatusAction status={status} />}
    >
      <View style={styles.status}>
        <StateView
          illustration={ILLUSTRATIONS[status]}
          title={title}
          message={t(`driver.status.${status}.message`)}
        />
      </View>
      {statusReason ? (
        <Notice tone="danger" message={t("driver.reason", { reason: statusReason })} />
      ) : null}
      <VehicleCard profile={profile} />
      {status === "approved" && <ChangeVehicleButton />}
    </ScrollScreen>
  );
}

function StatusAction({ status }: { status: DriverStatus }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { openDialer } = useLinks();
  const { supportPhone } = useServiceInfo();
  const { roles } = useProfile();
  const openTarget = useNotificationNavigation();
  const label = t(`driver.status.${status}.action`);

  async function openDriverMode(): Promise<void> {
    if (!roles.includes("driver")) await invalidateTags("profile");
    openTarget({ target: "driver_home", targetId: null });
  }

  switch (status) {
    case "approved":
      return <Button label={label} onPress={openDriverMode} />;
    case "suspended":
      return <Button icon="call" label={label} onPress={() => openDialer(supportPhone)} />;
    default:
      return (
        <Button
          variant={status === "pending" ? "outline" : "primary"}
          label={label}
          onPress={() => navigate("DriverApplicationForm")}
        />
      );
  }
}

function ChangeVehicleButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const availability = useAvailability();

  async function confirmChange(): Promise<void> {
    const isConfirmed = await confirmAction({
      variant: "primary",
      title: t("driver.changeVehicle.title"),
      message: t("driver.changeVehicle.message"),
      confirmLabel: t("common.actions.continue"),
    });
    if (!isConfirmed) return;
    availability.mutate(false, { onSuccess: () => navigate("DriverApplicationForm") });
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

const styles = StyleSheet.create({ status: { paddingTop: spacing.sm } });
