import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { MenuEditor } from "@/components/vendor/MenuEditor";
import type { ScreenProps } from "@/navigation/types";

/** The menu editor for an owner who awaits approval, and so has no vendor tabs. */
export function ApplicantMenuScreen({ navigation }: ScreenProps<"ApplicantMenu">): ReactElement {
  const { t } = useTranslation();
  const addButton = (
    <IconButton
      icon="add"
      label={t("vendor.item.add")}
      onPress={() => navigation.navigate("EditMenuItem", {})}
    />
  );
  return (
    <Screen header={<StackHeader title={t("tabs.menu")} action={addButton} />}>
      <MenuEditor />
    </Screen>
  );
}
