import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useRef, useState } from "react";

import {
  createMenuItem,
  deleteMenuItem,
  type MenuItemPublic,
  type MenuItemUpdate,
  renameMenuCategory,
  setMenuItemAvailability,
  updateMenuItem,
} from "@/api/generated";
import { getOwnMenuOptions, getOwnMenuQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { createClientId } from "@/lib/clientId";

type AvailabilityChange = Pick<MenuItemPublic, "id" | "available">;

export function useOwnMenu(): UseQueryResult<MenuItemPublic[]> {
  return useQuery({
    ...getOwnMenuOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    select: (page) => page.items,
  });
}

/** Returns a function that updates the item `itemId`, or creates one. */
export function useSaveMenuItem(itemId?: string): (body: MenuItemUpdate) => Promise<void> {
  const [clientId] = useState(createClientId);
  const attemptCountRef = useRef(0);
  return async (body) => {
    if (itemId) return updateItem(itemId, body);

    attemptCountRef.current += 1;
    const { data: created } = await createMenuItem({ body: { ...body, clientId } });
    updateCachedMenu((items) => [...items.filter((item) => item.id !== created.id), created]);
    // A repeated clientId returns the item of an earlier attempt, without the edits made since.
    if (attemptCountRef.current > 1) await updateItem(created.id, body);
  };
}

export function useDeleteMenuItem(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (itemId) => deleteMenuItem({ path: { item_id: itemId } }),
    onSuccess: (_response, itemId) =>
      updateCachedMenu((items) => items.filter((item) => item.id !== itemId)),
  });
}

/** Updates the cached menu optimistically, and rolls the item back if the request fails. */
export function useSetItemAvailability(): UseMutationResult<unknown, Error, AvailabilityChange> {
  return useMutation({
    // A scope serializes the requests, so the server ends with the value of the last tap.
    scope: { id: "menuItemAvailability" },
    mutationFn: ({ id, available }) =>
      setMenuItemAvailability({ path: { item_id: id }, body: { available } }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: getOwnMenuQueryKey() });
      updateCachedItem(change);
    },
    onError: (_error, { id, available }) => {
      updateCachedItem({ id, available: !available });
      // A request that timed out may still have been applied.
      void queryClient.invalidateQueries({ queryKey: getOwnMenuQueryKey() });
    },
  });
}

export async function renameCategory(category: string, newName: string): Promise<void> {
  const { data: menu } = await renameMenuCategory({ body: { category, newName } });
  updateCachedMenu(() => menu.items);
}

async function updateItem(itemId: string, body: MenuItemUpdate): Promise<void> {
  updateCachedItem((await updateMenuItem({ path: { item_id: itemId }, body })).data);
}

function updateCachedItem(changes: MenuItemPublic | AvailabilityChange): void {
  updateCachedMenu((items) =>
    items.map((item) => (item.id === changes.id ? { ...item, ...changes } : item)),
  );
}

function updateCachedMenu(updateItems: (items: MenuItemPublic[]) => MenuItemPublic[]): void {
  queryClient.setQueryData(
    getOwnMenuOptions().queryKey,
    (menu) => menu && { ...menu, items: updateItems(menu.items) },
  );
}
