import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import {
  createSavedPlace,
  deleteSavedPlace,
  type SavedPlacePublic,
  type SavedPlaceUpdate,
  updateSavedPlace,
} from "@/api/generated";
import {
  listSavedPlacesOptions,
  listSavedPlacesQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { INLINE_ERROR_OPTIONS, queryClient } from "@/api/queryClient";
import { PERSISTED_QUERY_OPTIONS } from "@/api/queryPersistence";
import { createClientId } from "@/lib/clientId";

export function useSavedPlaces(): UseQueryResult<SavedPlacePublic[]> {
  return useQuery({
    ...listSavedPlacesOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    select: (page) => page.items,
  });
}

/** Updates the place `savedPlaceId`, or creates one. */
export function useSavePlace(
  savedPlaceId?: string,
): UseMutationResult<unknown, Error, SavedPlaceUpdate> {
  const [clientId] = useState(createClientId);
  return useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: (body) =>
      savedPlaceId
        ? updateSavedPlace({ path: { saved_place_id: savedPlaceId }, body })
        : createSavedPlace({ body: { ...body, clientId } }),
    onSuccess: refetchSavedPlaces,
  });
}

export function useDeleteSavedPlace(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (savedPlaceId) => deleteSavedPlace({ path: { saved_place_id: savedPlaceId } }),
    onSuccess: refetchSavedPlaces,
  });
}

function refetchSavedPlaces(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listSavedPlacesQueryKey() });
}
