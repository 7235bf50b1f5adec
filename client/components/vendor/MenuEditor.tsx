import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { QueryView } from "@/components/ui/QueryView";
import { SearchField } from "@/components/ui/SearchField";
import { StateView } from "@/components/ui/StateView";
import { EditableCategoryRow, EditableItemRow } from "@/components/vendor/MenuEditorRows";
import { spacing } from "@/constants/theme";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useOwnMenu } from "@/hooks/vendor/useOwnMenu";
import {
  buildMenuRows,
  filterMenuItems,
  getMenuRowKey,
  getMenuRowType,
  isCategoryRow,
} from "@/lib/menuRows";

export function MenuEditor(): ReactElement {
  const { t } = useTranslation();
  const menu = useOwnMenu();
  const refreshControl = useRefreshControl(menu.refetch);
  const [searchText, setSearchText] = useState("");
  const rows = useMemo(
    () => buildMenuRows(filterMenuItems(menu.data ?? [], searchText)),
    [menu.data, searchText],
  );

  return (
    <>
      {menu.data?.length !== 0 && (
        <View style={styles.search}>
          <SearchField
            placeholder={t("vendor.menu.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {rows.length > 0 ? (
        <FlashList
          data={rows}
          keyExtractor={getMenuRowKey}
          getItemType={getMenuRowType}
          renderItem={({ item: row }) =>
            isCategoryRow(row) ? (
              <EditableCategoryRow category={row} />
            ) : (
              <EditableItemRow item={row} />
            )
          }
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fallback}>
          <QueryView query={menu}>
            {(items) => <MenuEmptyState hasItems={items.length > 0} />}
          </QueryView>
        </ScrollView>
      )}
    </>
  );
}

function MenuEmptyState({ hasItems }: { hasItems: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (hasItems) {
    return (
      <StateView
        illustration="search"
        title={t("vendor.menu.noMatchTitle")}
        message={t("vendor.menu.noMatchMessage")}
      />
    );
  }
  return (
    <StateView
      illustration="food"
      title={t("vendor.menu.emptyTitle")}
      message={t("vendor.menu.emptyMessage")}
      action={{
        icon: "add",
        label: t("vendor.menu.addFirst"),
        onPress: () => navigate("EditMenuItem", {}),
      }}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  fallback: { flexGrow: 1, padding: spacing.lg },
});
