let clockOffsetMs = 0;

export function recordServerTime(serverTimeMs: number): void {
  clockOffsetMs = serverTimeMs - Date.now();
}

/** Converts a time on the phone's clock, which may be wrong, to the server's clock. */
export function getServerTime(phoneTimeMs: number = Date.now()): number {
  return phoneTimeMs + clockOffsetMs;
}
