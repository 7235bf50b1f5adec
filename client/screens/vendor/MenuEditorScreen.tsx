import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { MenuEditor } from "@/components/vendor/MenuEditor";

export function MenuEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const addButton = (
    <Button
      size="compact"
      icon="add"
      label={t("vendor.item.add")}
      onPress={() => navigate("EditMenuItem", {})}
    />
  );
  return (
    <Screen header={<TabHeader title={t("tabs.menu")} action={addButton} />}>
      <MenuEditor />
    </Screen>
  );
}
