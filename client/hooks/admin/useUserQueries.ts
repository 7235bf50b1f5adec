import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type {
  AdminUserPublic,
  AuditEntryPublic,
  ContactPublic,
  ListingSummaryPublic,
} from "@/api/generated";
import {
  getAdminUserOptions,
  listAdminUserListingsInfiniteOptions,
  listAdminUsersInfiniteOptions,
  listAuditEntriesInfiniteOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { useAdminQueryOptions } from "@/hooks/admin/useAdminQueryOptions";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { type PagedQuery, usePagedQuery } from "@/hooks/usePagedQuery";

export function useUserSearch(
  searchText: string,
  suspendedOnly: boolean,
): PagedQuery<ContactPublic> {
  const query = { q: useDebouncedValue(searchText.trim()), suspendedOnly };
  return usePagedQuery({
    ...listAdminUsersInfiniteOptions({ query }),
    ...useAdminQueryOptions(),
    placeholderData: keepPreviousData,
  });
}

export function useAdminUser(userId: string): UseQueryResult<AdminUserPublic> {
  const options = getAdminUserOptions({ path: { user_id: userId } });
  return useQuery({ ...options, ...useAdminQueryOptions() });
}

export function useAdminUserListings(userId: string): PagedQuery<ListingSummaryPublic> {
  const options = listAdminUserListingsInfiniteOptions({ path: { user_id: userId } });
  return usePagedQuery({ ...options, ...useAdminQueryOptions() });
}

export function useAuditLog(affectedUserId?: string): PagedQuery<AuditEntryPublic> {
  const options = listAuditEntriesInfiniteOptions({ query: { affectedUserId } });
  return usePagedQuery({ ...options, ...useAdminQueryOptions() });
}
