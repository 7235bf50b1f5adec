import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { DataSaverRow, LanguageRow, NotificationsRow } from "@/components/account/PreferenceRows";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { confirmAction } from "@/components/ui/sheets/confirmAction";
import { useProfile } from "@/hooks/account/useProfile";
import { useSignOut } from "@/hooks/account/useSignIn";
import type { ScreenProps } from "@/navigation/types";

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { name, deletionRequestedAt } = useProfile();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("account.signOut.title"),
      message: t("account.signOut.message"),
      confirmLabel: t("account.signOut.action"),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ScrollScreen header={<StackHeader title={t("account.settings.title")} />}>
      <RowGroup>
        <LanguageRow />
        <NotificationsRow />
        <DataSaverRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="person"
          title={t("account.profile.title")}
          subtitle={name}
          onPress={() => navigate("EditProfile")}
        />
        <ListRow
          icon="ban"
          title={t("account.settings.blockedPeople")}
          onPress={() => navigate("BlockedPeople")}
        />
        <ListRow
          icon="information-circle"
          title={t("account.settings.about")}
          onPress={() => navigate("About")}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          tone="danger"
          icon="log-out"
          title={t("account.signOut.action")}
          trailing={signOut.isPending && <ActivityIndicator />}
          onPress={confirmSignOut}
        />
        <ListRow
          tone="danger"
          icon="trash"
          title={t("account.settings.deleteData")}
          subtitle={deletionRequestedAt ? t("account.settings.deletionRequested") : undefined}
          onPress={() => navigate("DataDeletion")}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
