import type { ParseKeys } from "i18next";

import type { Coordinates, SavedPlacePublic } from "@/api/generated";

export type AccountParamList = {
  Notifications: undefined;
  Settings: undefined;
  EditProfile: undefined;
  DataDeletion: undefined;
  About: undefined;
  SavedPlaces: undefined;
  SavedPlaceForm: Omit<SavedPlacePublic, "id"> & { id?: string };
  PlaceSearch: { titleKey: ParseKeys; origin?: Coordinates };
  MapPicker: { titleKey: ParseKeys; origin: Coordinates };
  Camera: undefined;
};
