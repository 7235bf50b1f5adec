import { io } from "socket.io-client";

import { REQUEST_TIMEOUT_MS } from "@/constants/network";
import type { RealtimeSocket } from "@/services/types";

const MAX_RECONNECT_DELAY_MS = 10_000;

export function createSocket(apiUrl: string, token: string): RealtimeSocket {
  return io(apiUrl, {
    auth: { token },
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    ackTimeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}
