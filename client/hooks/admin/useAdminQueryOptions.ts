import { useIsFocused } from "@react-navigation/native";

export interface AdminQueryOptions {
  staleTime: number;
  subscribed: boolean;
}

/** Options of a query that refetches whenever its screen gains focus, and pauses without it. */
export function useAdminQueryOptions(): AdminQueryOptions {
  return { staleTime: 0, subscribed: useIsFocused() };
}
