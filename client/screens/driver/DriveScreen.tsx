import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { DispatchView } from "@/components/driver/DispatchView";
import { DriveFallback } from "@/components/driver/DriveFallback";
import { DriverStatusView } from "@/components/driver/DriverStatusView";
import { JobView } from "@/components/driver/JobView";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useAssignment, useDriverProfile } from "@/hooks/driver/useDriverQueries";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { useServices } from "@/hooks/useServices";
import { useDriverStore } from "@/stores/driver";

export function DriveScreen(): ReactElement {
  const { t } = useTranslation();
  const { attention } = useServices();
  const profile = useDriverProfile().data;
  const assignmentQuery = useAssignment();
  const assignment = assignmentQuery.data;
  const job = useDriverStore((state) => state.displayedJob) ?? assignment?.job;
  const isAvailable = assignment?.online;

  useOnScreenTarget("driver_offer");
  useOnScreenTarget("driver_home");
  useFocusEffect(
    useCallback(
      () => (isAvailable ? attention.keepScreenAwake() : undefined),
      [isAvailable, attention],
    ),
  );

  // An offer covers the result of the previous job, which returns when the offer closes.
  if (job && !assignment?.offer) return <JobView key={job.id} reference={job} />;
  if (!assignment) return <DriveFallback query={assignmentQuery} />;
  if (profile && profile.status !== "approved") {
    return <DriverStatusView header={<TabHeader title={t("tabs.drive")} />} profile={profile} />;
  }
  return <DispatchView assignment={assignment} />;
}
