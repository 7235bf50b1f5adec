import type { ListingPublic, ListingSummaryPublic } from "@/api/generated";
import { SADDAR } from "@tests/factories/places";

export function buildListingSummary(
  overrides: Partial<ListingSummaryPublic> = {},
): ListingSummaryPublic {
  return {
    id: "listing-1",
    type: "item",
    category: "vehicles",
    status: "active",
    title: "150cc bike, one owner",
    price: 185_000,
    priceNote: "",
    thumbnailUrl: "/media/photo-1-thumbnail.webp",
    locality: SADDAR.label,
    distanceKm: 2,
    ...overrides,
  };
}

export function buildListing(overrides: Partial<ListingPublic> = {}): ListingPublic {
  const sellerId = overrides.sellerId ?? "seller-1";
  return {
    ...buildListingSummary(),
    sellerId,
    seller: {
      id: sellerId,
      name: "Sohail Yousafzai",
      photoUrl: null,
      joinedAt: "2026-03-15T08:00:00Z",
      listingCount: 3,
    },
    description: "2021 model, 18,000 km.",
    serviceArea: "",
    photoIds: ["photo-1", "photo-2"],
    photoUrls: ["/media/photo-1-full.webp", "/media/photo-2-full.webp"],
    thumbnailUrls: ["/media/photo-1-thumbnail.webp", "/media/photo-2-thumbnail.webp"],
    location: SADDAR,
    createdAt: new Date().toISOString(),
    soldAt: null,
    ...overrides,
  };
}
