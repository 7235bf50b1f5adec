import { focusManager, onlineManager } from "@tanstack/react-query";

import { checkServerReachable } from "@/api/connection";
import { invalidateTags } from "@/api/queryClient";
import type { RealtimeSocket, Unsubscribe } from "@/services/types";

const SOCKET_UPDATED_TAGS = ["activity", "chat", "dispatch", "notifications", "orders", "rides"];
const REJECTED_RECONNECT_DELAY_MS = 5000;

/** Connects `socket`, keeps it connected, and refetches what its lost events would have changed. */
export function maintainConnection(socket: RealtimeSocket): Unsubscribe {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnect(): void {
    void invalidateTags(...SOCKET_UPDATED_TAGS);
  }

  function handleConnectionLoss(): void {
    if (socket.active) {
      void checkServerReachable();
      return;
    }
    // The server rejected the socket, and Socket.IO does not retry that. If the session is revoked,
    // the profile request returns 401 and ends it.
    void invalidateTags("profile");
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), REJECTED_RECONNECT_DELAY_MS);
  }

  function skipBackoff(isAvailable: boolean): void {
    if (!isAvailable || socket.connected) return;
    socket.disconnect();
    socket.connect();
  }

  socket.on("connect", handleConnect);
  socket.on("disconnect", handleConnectionLoss);
  socket.on("connect_error", handleConnectionLoss);
  const unsubscribeFromOnline = onlineManager.subscribe(skipBackoff);
  const unsubscribeFromFocus = focusManager.subscribe(skipBackoff);
  socket.connect();

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    socket.off("connect", handleConnect);
    socket.off("disconnect", handleConnectionLoss);
    socket.off("connect_error", handleConnectionLoss);
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
