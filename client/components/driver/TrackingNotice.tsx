import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useLocationPermissionRequest } from "@/hooks/driver/useAvailability";
import { retryTracking, useTrackingStore } from "@/stores/driver";

/** Shown while the driver's position should be sent, but the phone does not provide it. */
export function TrackingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hasFailed = useTrackingStore((state) => state.hasFailed);
  const requestLocationPermission = useLocationPermissionRequest();

  async function enableTracking(): Promise<void> {
    if (await requestLocationPermission()) retryTracking();
  }

  if (!hasFailed) return null;
  return (
    <Notice
      tone="danger"
      icon="location"
      message={t("driver.tracking.failed")}
      action={{ label: t("driver.tracking.enable"), onPress: enableTracking }}
    />
  );
}
