import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/api/errors";
import { Notice } from "@/components/ui/Notice";
import { useIsOnline } from "@/hooks/useConnection";

/** States why a ride cannot be booked now, or why the last attempt failed. */
export function BookingNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline()) return <Notice icon="cloud-offline" message={t("rides.request.offline")} />;
  return error && <Notice message={getErrorMessage(error)} />;
}
