import { EventEmitter } from "node:events";

import type { ServerEvents } from "@/api/socketEvents";
import type { RealtimeSocket } from "@/services/types";

export class FakeSocket extends EventEmitter implements RealtimeSocket {
  connected = false;
  active = true;
  emitWithAck = jest.fn(async (_event: string, _payload: unknown): Promise<unknown> => undefined);

  connect() {
    this.connected = true;
    this.emit("connect");
  }

  disconnect() {
    if (!this.connected) return;
    this.connected = false;
    this.emit("disconnect");
  }

  receiveEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
    this.emit(name, payload);
  }
}
