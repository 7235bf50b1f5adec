import { useNavigation } from "@react-navigation/native";

import type { Place } from "@/api/generated";
import type { RootStackParamList } from "@/navigation/types";
import { placeResult } from "@/stores/screenResults";

/** Returns a function that lets the user choose a place by search, pin, position or saved place. */
export function usePlacePicker(): (
  params: RootStackParamList["PlaceSearch"],
) => Promise<Place | undefined> {
  const navigation = useNavigation();
  return (params) => {
    navigation.navigate("PlaceSearch", params);
    return placeResult.waitForValue();
  };
}
