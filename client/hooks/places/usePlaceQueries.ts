import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { isAxiosError } from "axios";

import { getErrorMessage } from "@/api/errors";
import { type Coordinates, type Place, type PlaceMatch, reverseGeocode } from "@/api/generated";
import {
  listRecentPlacesOptions,
  reverseGeocodeOptions,
  searchPlacesOptions,
} from "@/api/generated/@tanstack/react-query.gen";
import { INLINE_ERROR_OPTIONS } from "@/api/queryClient";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useServices } from "@/hooks/useServices";
import { i18n } from "@/locales/i18n";

export function usePlaceSearch(
  text: string,
  origin: Coordinates | undefined,
): UseQueryResult<PlaceMatch[]> {
  const searchText = useDebouncedValue(text.trim());
  return useQuery({
    ...searchPlacesOptions({ query: { q: searchText, lat: origin?.lat, lng: origin?.lng } }),
    enabled: searchText !== "",
    placeholderData: keepPreviousData,
    select: (page) => page.items,
  });
}

export function useRecentPlaces(): UseQueryResult<Place[]> {
  return useQuery({ ...listRecentPlacesOptions(), select: (page) => page.items });
}

export function useReverseGeocode({ lat, lng }: Coordinates): UseQueryResult<PlaceMatch> {
  return useQuery(reverseGeocodeOptions({ query: { lat, lng } }));
}

/** Finds and names the phone's position. The caller obtains the location permission first. */
export function useCurrentPlaceLookup(): UseMutationResult<PlaceMatch, Error, void> {
  const { location } = useServices();
  return useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: async () => {
      const { lat, lng } = await location.getCurrentPosition();
      return (await reverseGeocode({ query: { lat, lng } })).data;
    },
  });
}

export function getLookupErrorMessage(error: Error): string {
  return isAxiosError(error) ? getErrorMessage(error) : i18n.t("places.positionUnavailable");
}
