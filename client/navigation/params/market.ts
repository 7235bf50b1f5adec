import type { ListingPublic } from "@/api/generated";

export type MarketParamList = {
  Market: undefined;
  Listing: { listingId: string };
  MyListings: undefined;
  NewListing: undefined;
  EditListing: { listing: ListingPublic };
  PhotoViewer: { urls: string[]; initialIndex?: number };
};
