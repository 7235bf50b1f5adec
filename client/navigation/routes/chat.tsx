import { TotalUnreadBadge } from "@/components/chat/UnreadBadge";
import { Stack } from "@/navigation/Stack";
import type { TabDefinition } from "@/navigation/types";
import { BlockedPeopleScreen } from "@/screens/chat/BlockedPeopleScreen";
import { ChatsScreen } from "@/screens/chat/ChatsScreen";
import { ThreadScreen } from "@/screens/chat/ThreadScreen";

export const chatTabs: TabDefinition[] = [
  {
    name: "Chats",
    component: ChatsScreen,
    labelKey: "tabs.chats",
    icon: "chatbubbles-outline",
    selectedIcon: "chatbubbles",
    Badge: TotalUnreadBadge,
  },
];

export const chatRoutes = (
  <>
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
  </>
);
