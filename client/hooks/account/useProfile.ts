import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, use } from "react";

import { updateProfile, type UserPublic, type UserUpdate } from "@/api/generated";
import { getProfileOptions, getProfileQueryKey } from "@/api/generated/@tanstack/react-query.gen";
import { queryClient } from "@/api/queryClient";
import { STARTUP_QUERY_OPTIONS } from "@/api/queryPersistence";

export const ProfileContext = createContext<UserPublic | null>(null);

export function useProfileQuery(): UseQueryResult<UserPublic> {
  return useQuery({ ...getProfileOptions(), ...STARTUP_QUERY_OPTIONS });
}

/** The signed-in user. Every signed-in screen can use it. */
export function useProfile(): UserPublic {
  const profile = use(ProfileContext);
  if (!profile) throw new Error("useProfile requires a SessionDataProvider");
  return profile;
}

export async function saveProfile(changes: UserUpdate): Promise<void> {
  const { data: profile } = await updateProfile({ body: changes });
  queryClient.setQueryData(getProfileQueryKey(), profile);
}

export function useUpdateProfile(): UseMutationResult<void, Error, UserUpdate> {
  return useMutation({ mutationFn: saveProfile });
}
