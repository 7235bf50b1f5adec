import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/useServices";
import type { LinkService } from "@/services/types";
import { showToast } from "@/stores/toast";

/** Opens other apps, and tells the user if the phone has none for the task. */
export function useLinks(): LinkService {
  const { t } = useTranslation();
  const { links } = useServices();

  function showFailure(): void {
    showToast({ kind: "error", message: t("common.errors.noApp") });
  }

  return {
    openDialer: (phone) => links.openDialer(phone).catch(showFailure),
    openDirections: (destination) => links.openDirections(destination).catch(showFailure),
    shareText: (text) => links.shareText(text).catch(showFailure),
  };
}
