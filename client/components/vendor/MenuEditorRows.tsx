import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { MenuItemPublic } from "@/api/generated";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { promptForText } from "@/components/ui/sheets/promptForText";
import { Toggle } from "@/components/ui/Toggle";
import { spacing } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";
import { renameCategory, useSetItemAvailability } from "@/hooks/vendor/useOwnMenu";

export function EditableCategoryRow({ category }: { category: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function promptForName(): void {
    void promptForText({
      title: t("vendor.category.renameTitle"),
      message: t("vendor.category.renameMessage"),
      fieldLabel: t("vendor.category.name"),
      submitLabel: t("common.actions.save"),
      initialText: category,
      onSubmit: (newName) => renameCategory(category, newName),
    });
  }

  return (
    <Row style={styles.category}>
      <AppText role="heading" variant="heading" flex>
        {category}
      </AppText>
      <IconButton
        icon="create-outline"
        label={t("vendor.category.rename", { category })}
        disabled={!isOnline}
        onPress={promptForName}
      />
    </Row>
  );
}

export function EditableItemRow({ item }: { item: MenuItemPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRupees, joinParts } = useFormatter();
  const isOnline = useIsOnline();
  const setAvailability = useSetItemAvailability();
  return (
    <Row>
      <AppPressable
        accessibilityHint={t("vendor.item.edit")}
        onPress={() => navigate("EditMenuItem", { item })}
        style={styles.item}
      >
        <Row>
          <Photo
            url={item.photoUrl}
            placeholder="food"
            style={[styles.photo, !item.available && styles.unavailable]}
          />
          <Column flex>
            <AppText variant="label" numberOfLines={2}>
              {item.name}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {joinParts(formatRupees(item.price), !item.available && t("vendor.menu.soldOut"))}
            </AppText>
          </Column>
        </Row>
      </AppPressable>
      <Toggle
        // Without a key, a recycled row would animate from the previous item's value.
        key={item.id}
        label={t("vendor.menu.available", { name: item.name })}
        value={item.available}
        disabled={!isOnline}
        onChange={(available) => setAvailability.mutate({ id: item.id, available })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  category: { paddingTop: spacing.xs },
  item: { flex: 1, paddingVertical: 6 },
  photo: { width: 64, height: 64 },
  unavailable: { opacity: 0.45 },
});
