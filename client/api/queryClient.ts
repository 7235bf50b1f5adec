import {
  MutationCache,
  notifyManager,
  type Query,
  QueryClient,
  replaceEqualDeep,
} from "@tanstack/react-query";

import { getErrorBody, getErrorMessage, isTimeoutError } from "@/api/errors";
import { showToast } from "@/stores/toast";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isPersisted?: boolean; isRequiredAtStartup?: boolean };
    mutationMeta: { hasInlineError?: boolean };
  }
}

const STALE_TIME_MS = 30_000;

/** Options of a mutation whose screen shows the error itself, in place of the default toast. */
export const INLINE_ERROR_OPTIONS = { meta: { hasInlineError: true } };

// The default scheduler is a timer. Android pauses timers in the background, where a new offer or
// order must still ring.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) =>
        failureCount === 0 && !getErrorBody(error) && !isTimeoutError(error),
      structuralSharing: (cached, received) =>
        isOlderVersion(received, cached) ? cached : replaceEqualDeep(cached, received),
    },
    // An offline write fails at once: a paused booking would be sent at an unexpected time.
    mutations: { networkMode: "always", gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      if (mutation.meta?.hasInlineError) return;
      showToast({ kind: "error", message: getErrorMessage(error) });
    },
  }),
});

/** Refetches the queries of the routes that have one of these OpenAPI tags. */
export function invalidateTags(...tags: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => getQueryTags(query).some((tag) => tags.includes(tag)),
  });
}

function getQueryTags(query: Query): string[] {
  return (query.queryKey[0] as { tags?: string[] }).tags ?? [];
}

function isOlderVersion(received: unknown, cached: unknown): boolean {
  return (
    isVersioned(received) &&
    isVersioned(cached) &&
    received.id === cached.id &&
    received.version < cached.version
  );
}

function isVersioned(value: unknown): value is { id?: string; version: number } {
  return typeof value === "object" && value !== null && "version" in value;
}
