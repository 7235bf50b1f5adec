export function OpenRestaurantsCarousel(): null {
  return null;
}
