import type { ReactElement } from "react";

import { CountBadge } from "@/components/ui/Badge";
import { useUnreadMessageCount } from "@/hooks/chat/useThreadList";

export function UnreadMessagesBadge(): ReactElement {
  return <CountBadge count={useUnreadMessageCount()} />;
}
