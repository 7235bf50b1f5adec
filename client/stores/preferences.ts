import type { Locale } from "@/api/generated";
import { i18n } from "@/locales/i18n";
import type { PermissionKind } from "@/services/types";
import { createDeviceStore } from "@/stores/persistence";

export type DataSaverSetting = "auto" | "on" | "off";

interface Preferences {
  locale: Locale;
  hasChosenLocale: boolean;
  dataSaver: DataSaverSetting;
  explainedPermissions: PermissionKind[];
}

export const usePreferencesStore = createDeviceStore<Preferences>("preferences", {
  locale: "en",
  hasChosenLocale: false,
  dataSaver: "auto",
  explainedPermissions: [],
});

usePreferencesStore.subscribe(({ locale }) => {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
});

export function setLocale(locale: Locale): void {
  usePreferencesStore.setState({ locale });
}
