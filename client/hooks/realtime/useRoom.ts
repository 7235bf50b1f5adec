import { useEffect } from "react";

import type { RoomType } from "@/api/socketEvents";
import { useSocket } from "@/hooks/realtime/useSocket";

// Two stacked screens can show the same room; only the last one to close leaves it.
const subscriberCounts = new Map<string, number>();

/** Receives the events of a ride, order or thread while the caller is mounted. */
export function useRoom(type: RoomType, id: string | null | undefined): void {
  const socket = useSocket();

  useEffect(() => {
    if (!socket || !id) return;

    function emitRoomEvent(name: "room:join" | "room:leave"): void {
      // A lost acknowledgement means a lost connection, and the next `connect` joins again.
      if (socket?.connected) socket.emitWithAck(name, { type, id }).catch(() => undefined);
    }
    const joinRoom = (): void => emitRoomEvent("room:join");

    subscriberCounts.set(id, (subscriberCounts.get(id) ?? 0) + 1);
    joinRoom();
    socket.on("connect", joinRoom);
    return () => {
      socket.off("connect", joinRoom);
      const remainingCount = (subscriberCounts.get(id) ?? 1) - 1;
      subscriberCounts.set(id, remainingCount);
      if (remainingCount === 0) emitRoomEvent("room:leave");
    };
  }, [socket, type, id]);
}
