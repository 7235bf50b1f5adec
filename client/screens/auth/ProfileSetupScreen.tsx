import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileForm } from "@/components/account/ProfileForm";
import { IconButton } from "@/components/ui/IconButton";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useSignOut } from "@/hooks/account/useSignIn";

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ProfileForm
      header={
        <TabHeader
          title={t("auth.profile.title")}
          subtitle={t("auth.profile.message")}
          action={
            <IconButton
              icon="log-out-outline"
              label={t("account.signOut.action")}
              onPress={signOut.mutate}
            />
          }
        />
      }
      submitLabel={t("common.actions.continue")}
    />
  );
}
