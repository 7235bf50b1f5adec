import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";

type StoredQuery = PersistedClient["clientState"]["queries"][number];

// Android's AsyncStorage cannot read a value over 2 MB, and Urdu takes two bytes a character.
const MAX_CACHE_CHARACTERS = 800_000;
const MAX_STORED_PAGES = 3;

/** Options of a query that stays readable offline and after a restart. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

/** Options of a persisted query without which the app cannot start offline. */
export const STARTUP_QUERY_OPTIONS = {
  meta: { isPersisted: true, isRequiredAtStartup: true },
  gcTime: Infinity,
};

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "rawan:queryCache",
    serialize: serializeCache,
  }),
  // The cache holds only copies of server data. Raise this when a cached response changes shape.
  buster: "1",
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

/** Serializes the queries of the highest priority that fit within `MAX_CACHE_CHARACTERS`. */
export function serializeCache(cache: PersistedClient): string {
  const sortedQueries = cache.clientState.queries
    .map(trimQuery)
    .sort((first, second) => getPriority(second) - getPriority(first));

  const queries: StoredQuery[] = [];
  let characterCount = 0;
  for (const query of sortedQueries) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > MAX_CACHE_CHARACTERS) break;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

function getPriority({ meta, state }: StoredQuery): number {
  return meta?.isRequiredAtStartup ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data) ? trimPages(data) : data,
      status: "success",
      // An axios error holds the request's Authorization header.
      error: null,
      fetchFailureReason: null,
      // Events are missed while the app is closed, so a restored query always refetches.
      isInvalidated: true,
    },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function trimPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_STORED_PAGES),
    pageParams: pageParams.slice(0, MAX_STORED_PAGES),
  };
}
