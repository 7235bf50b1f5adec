export type MarketParamList = {
  Market: undefined;
  Listing: { listingId: string };
  MyListings: undefined;
};
