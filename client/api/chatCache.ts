import type { InfiniteData, QueryKey } from "@tanstack/react-query";

import type {
  GetListingResponse,
  MessageEvent,
  MessagePublic,
  SubjectReference,
  ThreadHeaderPublic,
  ThreadPublic,
  UnreadCount,
} from "@/api/generated";
import {
  countUnreadMessagesQueryKey,
  findThreadQueryKey,
  getListingQueryKey,
  getThreadQueryKey,
  listMessagesInfiniteQueryKey,
  listThreadsInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import {
  buildListingHeader,
  getSubjectReference,
  getThreadKey,
  isOwnMessage,
  type ThreadReference,
} from "@/lib/chat";
import { useMessageQueueStore } from "@/stores/messageQueue";

type Pages<Item> = InfiniteData<{ items: Item[]; nextCursor: string | null }>;
type CachedHeader = ThreadHeaderPublic & Partial<ThreadPublic>;

const CHAT_QUERY_KEY = [{ tags: ["chat"] }];

// A default, because an event can create a thread's history before any screen has queried it.
queryClient.setQueryDefaults(CHAT_QUERY_KEY, PERSISTED_QUERY_OPTIONS);

export function storeMessage({ message, thread, isRepeat }: MessageEvent): void {
  insertMessage(message);
  storeThread(thread);
  updateQuery<Pages<ThreadPublic>>(listThreadsInfiniteQueryKey(), (threads) =>
    prependItem(threads, listItems(threads).find(({ id }) => id === thread.id) ?? thread),
  );
  if (isOwnMessage(message, thread)) return;
  if (isRepeat) {
    void restartQuery(countUnreadMessagesQueryKey());
  } else {
    updateQuery<UnreadCount>(countUnreadMessagesQueryKey(), ({ count }) => ({ count: count + 1 }));
  }
}

/** Replaces each cached copy of `thread`, unless the copy has a later message. */
export function storeThread(thread: ThreadPublic): void {
  function selectLatest<Header extends CachedHeader>(cached: Header): Header | ThreadPublic {
    const isSameThread = getThreadKey(cached) === getThreadKey(thread);
    return isSameThread && (cached.lastSequence ?? 0) <= thread.lastSequence ? thread : cached;
  }

  const subject = getSubjectReference(thread);
  updateQuery<CachedHeader>(getThreadQueryKey({ path: { thread_id: thread.id } }), selectLatest);
  updateQuery<CachedHeader>(findThreadQueryKey({ query: subject }), selectLatest);
  updateQuery<Pages<ThreadPublic>>(listThreadsInfiniteQueryKey(), (threads) =>
    mapPages(threads, (items) => items.map(selectLatest)),
  );
}

export function invalidateThreadHeaders(subject: SubjectReference): void {
  void queryClient.invalidateQueries({
    queryKey: CHAT_QUERY_KEY,
    predicate: ({ state }) =>
      (state.data as Partial<ThreadHeaderPublic> | undefined)?.subject?.id === subject.id,
  });
  // A lookup that failed for lack of a driver has no data to match.
  void queryClient.invalidateQueries(
    { queryKey: findThreadQueryKey({ query: subject }) },
    { cancelRefetch: false },
  );
}

/** Builds a header from other cached data, so that a thread opens at once and also offline. */
export function findCachedHeader(reference: ThreadReference): ThreadHeaderPublic | undefined {
  const headers = [
    ...listItems(queryClient.getQueryData<Pages<ThreadPublic>>(listThreadsInfiniteQueryKey())),
    ...useMessageQueueStore.getState().messages.map((message) => message.header),
  ];
  if ("threadId" in reference) return headers.find(({ id }) => id === reference.threadId);

  const subjectId = reference.subject.id;
  return headers.find(({ subject }) => subject.id === subjectId) ?? findListingHeader(subjectId);
}

function findListingHeader(listingId: string): ThreadHeaderPublic | undefined {
  // A partial key, because a listing is cached once for each position that it was requested from.
  const queryKey = getListingQueryKey({ path: { listing_id: listingId } });
  const listing = queryClient
    .getQueriesData<GetListingResponse>({ queryKey })
    .map(([, data]) => data)
    .find((data) => data !== undefined);
  return listing && listing.status !== "removed" ? buildListingHeader(listing) : undefined;
}

function insertMessage(message: MessagePublic): void {
  const queryKey = listMessagesInfiniteQueryKey({ path: { thread_id: message.threadId } });
  const history = queryClient.getQueryData<Pages<MessagePublic>>(queryKey);
  const lastSequence = history?.pages[0]?.items[0]?.sequence ?? 0;
  if (message.sequence <= lastSequence) return;

  if (message.sequence === 1) {
    queryClient.setQueryData<Pages<MessagePublic>>(queryKey, {
      pages: [{ items: [message], nextCursor: null }],
      pageParams: [{}],
    });
    return;
  }
  updateQuery<Pages<MessagePublic>>(queryKey, (pages) => prependItem(pages, message));
  const hasSequenceGap = message.sequence > lastSequence + 1;
  if (hasSequenceGap) void queryClient.invalidateQueries({ queryKey });
}

function updateQuery<Data>(queryKey: QueryKey, updateData: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (!state) return;
  if (state.data !== undefined) queryClient.setQueryData(queryKey, updateData(state.data));
  // setQueryData marks stale data as fresh, and a response in flight can predate this update.
  if (state.isInvalidated || state.fetchStatus === "fetching") void restartQuery(queryKey);
}

async function restartQuery(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

function listItems<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function prependItem<Item extends { id: string }>(data: Pages<Item>, item: Item): Pages<Item> {
  return mapPages(data, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}

function mapPages<Item>(
  data: Pages<Item>,
  mapItems: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> {
  const pages = data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) }));
  return { ...data, pages };
}
