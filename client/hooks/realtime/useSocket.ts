import { createContext, use, useEffect, useMemo } from "react";

import { getApiUrl } from "@/api/client";
import { maintainConnection } from "@/api/socket";
import type { AppServices, RealtimeSocket } from "@/services/types";
import { useSessionStore } from "@/stores/session";

export const SocketContext = createContext<RealtimeSocket | null>(null);

/** Returns the session's socket, or null while the user is signed out. */
export function useSocket(): RealtimeSocket | null {
  return use(SocketContext);
}

/** Opens one socket per session, for `SocketContext`. */
export function useSessionSocket(services: AppServices): RealtimeSocket | null {
  const token = useSessionStore((state) => state.token);
  const socket = useMemo(
    () => (token ? services.createSocket(getApiUrl(), token) : null),
    [services, token],
  );
  useEffect(() => (socket ? maintainConnection(socket) : undefined), [socket]);
  return socket;
}
