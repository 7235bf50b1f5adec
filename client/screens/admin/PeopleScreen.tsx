import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ContactPublic } from "@/api/generated";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Chip } from "@/components/ui/Chip";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { StateView } from "@/components/ui/StateView";
import { spacing } from "@/constants/theme";
import { useUserSearch } from "@/hooks/admin/useUserQueries";
import { getContactName } from "@/lib/backOffice";
import { formatPhone } from "@/lib/format";

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [suspendedOnly, setSuspendedOnly] = useState(false);
  const users = useUserSearch(searchText, suspendedOnly);

  function clearFilters(): void {
    setSearchText("");
    setSuspendedOnly(false);
  }

  return (
    <Screen header={<TabHeader title={t("tabs.people")} />}>
      <Column gap="xs" style={styles.filters}>
        <SearchField
          placeholder={t("admin.people.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Row gap="sm">
          <Chip
            label={t("admin.people.everyone")}
            isSelected={!suspendedOnly}
            onPress={() => setSuspendedOnly(false)}
          />
          <Chip
            label={t("admin.statuses.suspended")}
            isSelected={suspendedOnly}
            onPress={() => setSuspendedOnly(true)}
          />
        </Row>
      </Column>
      <PagedList
        query={users}
        renderItem={({ item }) => <UserRow user={item} />}
        ItemSeparatorComponent={Divider}
        emptyState={
          <StateView
            illustration="search"
            title={t("admin.people.emptyTitle")}
            message={t(searchText ? "admin.people.emptySearch" : "admin.people.noneSuspended")}
            action={{ label: t("admin.people.showEveryone"), onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}

function UserRow({ user }: { user: ContactPublic }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
      title={getContactName(t, user)}
      subtitle={user.phone ? formatPhone(user.phone) : undefined}
      trailing={
        <View>
          {user.isSuspended && <Badge tone="danger" label={t("admin.statuses.suspended")} />}
        </View>
      }
      onPress={() => navigate("AdminUser", { userId: user.id })}
    />
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.lg } });
