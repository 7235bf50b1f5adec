import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { chooseOption } from "@/components/ui/sheets/chooseOption";
import { Toggle } from "@/components/ui/Toggle";
import { LANGUAGES, LOCALES } from "@/constants/languages";
import { useProfile, useUpdateProfile } from "@/hooks/account/useProfile";
import { useLocale } from "@/hooks/useLocale";
import { usePermissions } from "@/hooks/usePermissions";
import { useServices } from "@/hooks/useServices";
import { type DataSaverSetting, setLocale, usePreferencesStore } from "@/stores/preferences";

const DATA_SAVER_SETTINGS: DataSaverSetting[] = ["auto", "on", "off"];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const currentLocale = useLocale();
  const title = t("account.settings.language");

  async function chooseLanguage(): Promise<void> {
    const options = LOCALES.map((value) => ({ value, title: LANGUAGES[value].nativeName }));
    const locale = await chooseOption({ title, options, selectedValue: currentLocale });
    if (locale) setLocale(locale);
  }

  return (
    <ListRow
      icon="language"
      title={title}
      subtitle={LANGUAGES[currentLocale].nativeName}
      onPress={chooseLanguage}
    />
  );
}

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const { notificationsEnabled } = useProfile();
  const { permissions } = useServices();
  const { requirePermission } = usePermissions();
  const update = useUpdateProfile();
  // As a query, the status is read again on returning from the phone's settings.
  const permission = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => permissions.getStatus("notifications"),
    networkMode: "always",
    staleTime: 0,
  });
  const title = t("notifications.title");

  async function setNotificationsEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      await requirePermission("notifications");
      await permission.refetch();
    }
    update.mutate({ notificationsEnabled: isEnabled });
  }

  return (
    <ListRow
      icon="notifications"
      title={title}
      subtitle={t("account.settings.notificationsHint")}
      trailing={
        <Toggle
          label={title}
          value={notificationsEnabled && permission.data === "granted"}
          disabled={update.isPending}
          onChange={setNotificationsEnabled}
        />
      }
    />
  );
}

export function DataSaverRow(): ReactElement {
  const { t } = useTranslation();
  const setting = usePreferencesStore((state) => state.dataSaver);
  const title = t("account.dataSaver.title");

  async function chooseSetting(): Promise<void> {
    const dataSaver = await chooseOption({
      title,
      message: t("account.dataSaver.message"),
      options: DATA_SAVER_SETTINGS.map((value) => ({
        value,
        title: t(`account.dataSaver.${value}`),
      })),
      selectedValue: setting,
    });
    if (dataSaver) usePreferencesStore.setState({ dataSaver });
  }

  return (
    <ListRow
      icon="cellular"
      title={title}
      subtitle={t(`account.dataSaver.${setting}`)}
      onPress={chooseSetting}
    />
  );
}
