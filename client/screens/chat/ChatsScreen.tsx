import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ThreadRow, ThreadRowsSkeleton } from "@/components/chat/ThreadRow";
import { Divider } from "@/components/ui/Divider";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { useThreadList } from "@/hooks/chat/useThreadList";
import { useOnScreenTarget } from "@/hooks/notifications/useOnScreenTarget";
import { getThreadKey } from "@/lib/chat";

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, queuedThreads } = useThreadList();
  useOnScreenTarget("thread");

  return (
    <Screen header={<TabHeader title={t("tabs.chats")} />} offlineMessage={t("chat.offline")}>
      <PagedList
        query={query}
        header={
          <View>
            {queuedThreads.map((thread) => (
              <Fragment key={getThreadKey(thread)}>
                <ThreadRow thread={thread} />
                <Divider />
              </Fragment>
            ))}
          </View>
        }
        renderItem={({ item }) => <ThreadRow thread={item} />}
        ItemSeparatorComponent={Divider}
        skeleton={<ThreadRowsSkeleton />}
        emptyState={queuedThreads.length > 0 ? <View /> : <EmptyChats />}
      />
    </Screen>
  );
}

function EmptyChats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      illustration="chat"
      title={t("chat.list.emptyTitle")}
      message={t("chat.list.emptyMessage")}
      action={{ label: t("chat.list.browse"), onPress: () => navigation.navigate("Market") }}
    />
  );
}
