import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { refetchAssignment, updateAssignment } from "@/api/driverAssignment";
import { updateDriverAvailability } from "@/api/generated";
import { invalidateTags } from "@/api/queryClient";
import { usePermissions } from "@/hooks/usePermissions";
import { useDriverStore } from "@/stores/driver";

/** Returns a function that gives a driver's reason, and resolves to true if location is granted. */
export function useLocationPermissionRequest(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requirePermission } = usePermissions();
  return async () =>
    (await requirePermission("location", { reason: t("driver.tracking.reason") })) === "granted";
}

/** The mutation's variable is whether the driver is to be online. */
export function useAvailability(): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation();
  const { suggestPermission } = usePermissions();
  const requestLocationPermission = useLocationPermissionRequest();

  return useMutation({
    mutationFn: async (online: boolean) => {
      if (online) {
        if (!(await requestLocationPermission())) return;
        await suggestPermission("notifications", { reason: t("driver.notificationsReason") });
      }
      await updateDriverAvailability({ body: { online } });
      updateAssignment({ online });
      useDriverStore.setState({ hasChosenOnline: online });
    },
    onError: () => {
      refetchAssignment();
      void invalidateTags("drivers");
    },
  });
}
