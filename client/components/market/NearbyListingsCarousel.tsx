export function NearbyListingsCarousel(): null {
  return null;
}
