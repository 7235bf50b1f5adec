export type MarketParamList = {
  Market: undefined;
  Listing: { listingId: string };
  MyListings: undefined;
  PhotoViewer: { urls: string[]; initialIndex?: number };
};
