export function ActiveJobBanners(): null {
  return null;
}
