import type { OwnRestaurantPublic, Place, RestaurantUpdate } from "@/api/generated";

const DEFAULT_DELIVERY_RADIUS_KM = 7;

export interface RestaurantFormValues {
  photoId: string | null;
  name: string;
  phone: string;
  location: Place | null;
  landmark: string;
  deliveryFee: string;
  minOrder: string;
  deliveryRadiusKm: number;
}

export function buildApplicationValues(ownerPhone: string): RestaurantFormValues {
  return {
    photoId: null,
    name: "",
    phone: ownerPhone,
    location: null,
    landmark: "",
    deliveryFee: "",
    minOrder: "",
    deliveryRadiusKm: DEFAULT_DELIVERY_RADIUS_KM,
  };
}

export function buildRestaurantValues(restaurant: OwnRestaurantPublic): RestaurantFormValues {
  const { photoId, name, phone, location, deliveryFee, minOrder, deliveryRadiusKm } = restaurant;
  return {
    photoId,
    name,
    phone,
    location,
    landmark: location.note ?? "",
    deliveryFee: String(deliveryFee),
    minOrder: String(minOrder),
    deliveryRadiusKm,
  };
}

export function buildRestaurantUpdate(values: RestaurantFormValues): RestaurantUpdate {
  const { photoId, location, landmark, ...fields } = values;
  if (!photoId || !location) throw new Error("values.photoId and values.location are required");
  return { ...fields, photoId, location: { ...location, note: landmark } };
}
