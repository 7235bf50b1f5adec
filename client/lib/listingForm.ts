import type {
  ListingCategory,
  ListingPublic,
  ListingType,
  ListingUpdate,
  Place,
} from "@/api/generated";

export interface FormPhoto {
  /** A local URI if `isLocal`, and otherwise the URL of a photo that the listing already has. */
  uri: string;
  isLocal: boolean;
  /** Null until the photo is uploaded. */
  id: string | null;
}

export interface ListingFormValues {
  type: ListingType;
  photos: FormPhoto[];
  title: string;
  category: ListingCategory | null;
  /** As typed; the server parses it. */
  price: string;
  priceNote: string;
  serviceArea: string;
  description: string;
  location: Place | null;
}

export const EMPTY_FORM_VALUES: ListingFormValues = {
  type: "item",
  photos: [],
  title: "",
  category: null,
  price: "",
  priceNote: "",
  serviceArea: "",
  description: "",
  location: null,
};

export function buildFormValues(listing: ListingPublic): ListingFormValues {
  return {
    type: listing.type,
    photos: listing.thumbnailUrls.map((uri, index) => ({
      uri,
      isLocal: false,
      id: listing.photoIds[index] ?? null,
    })),
    title: listing.title,
    category: listing.category,
    price: listing.price?.toString() ?? "",
    priceNote: listing.priceNote,
    serviceArea: listing.serviceArea,
    description: listing.description,
    location: listing.location,
  };
}

export function buildListingBody(values: ListingFormValues): ListingUpdate {
  const { photos, category, price, priceNote, serviceArea, location, ...fields } = values;
  if (!category || !location) throw new Error("category and location must not be null");
  return {
    ...fields,
    ...(fields.type === "service" && { priceNote, serviceArea }),
    photoIds: photos.flatMap((photo) => photo.id ?? []),
    category,
    price: price.trim() || null,
    location: { lat: location.lat, lng: location.lng },
  };
}

export function listLocalUris(photos: FormPhoto[]): string[] {
  return photos.filter((photo) => photo.isLocal).map((photo) => photo.uri);
}
