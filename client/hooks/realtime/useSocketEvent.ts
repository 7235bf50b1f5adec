import { useEffect, useEffectEvent } from "react";

import type { ServerEvents } from "@/api/socketEvents";
import { useSocket } from "@/hooks/realtime/useSocket";

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  onEvent: (payload: ServerEvents[Name]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (payload: ServerEvents[Name]): void => handleEvent(payload);
    socket?.on(name, listener);
    return () => socket?.off(name, listener);
  }, [socket, name]);
}
