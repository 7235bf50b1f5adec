import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BlockedUserPublic } from "@/api/generated";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useBlockedUsers, useSetBlocked } from "@/hooks/chat/useBlocks";
import { useIsOnline } from "@/hooks/useConnection";
import { useFormatter } from "@/hooks/useFormatter";

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  return (
    <Screen header={<StackHeader title={t("account.settings.blockedPeople")} />}>
      <PagedList
        query={blockedUsers}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        ItemSeparatorComponent={Divider}
        emptyState={
          <StateView
            illustration="shield"
            title={t("chat.block.emptyTitle")}
            message={t("chat.block.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: BlockedUserPublic }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const { mutate: setBlocked, isPending } = useSetBlocked(user.id);
  return (
    <ListRow
      leading={<Avatar name={user.name} photoUrl={user.photoUrl} />}
      title={user.name || t("common.deletedUser")}
      subtitle={t("chat.block.since", { date: formatDate(user.blockedAt) })}
      trailing={
        <Button
          variant="outline"
          size="compact"
          label={t("chat.block.unblock")}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={() => setBlocked(false)}
        />
      }
    />
  );
}
