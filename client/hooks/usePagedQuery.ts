import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Runs the generated infinite query of a list route, following its `nextCursor`. */
export function usePagedQuery<Item, Failure extends Error, Key extends QueryKey, PageParam>(
  options: Omit<UseInfiniteQueryOptions<Page<Item>, Failure, unknown, Key, PageParam>, "select">,
): PagedQuery<Item> {
  // A generated query takes a cursor, or an object of request overrides, as its page parameter.
  return useInfiniteQuery<Page<Item>, Failure, InfiniteData<Page<Item>>, Key, PageParam>({
    ...options,
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam,
  });
}
