import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProfileForm } from "@/components/account/ProfileForm";
import { StackHeader } from "@/components/ui/ScreenHeader";
import type { ScreenProps } from "@/navigation/types";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileForm
      header={<StackHeader title={t("account.profile.title")} />}
      submitLabel={t("common.actions.save")}
      onSaved={navigation.goBack}
    />
  );
}
