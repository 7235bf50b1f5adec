import { useEffect, useReducer } from "react";

import { getServerTime } from "@/api/serverTime";

/** Returns the server's time in milliseconds, and re-renders the caller every `intervalMs`. */
export function useServerClock(intervalMs = 1000): number {
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerTime();
}

export function useSecondsUntil(deadline: string | number): number {
  // The clock lags by a response's latency, so Math.ceil would start 5 minutes at 5:01.
  return Math.max(0, Math.round((new Date(deadline).getTime() - useServerClock()) / 1000));
}
