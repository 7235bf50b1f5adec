import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { buildImageSource } from "@/api/photos";
import { useServices } from "@/hooks/useServices";

export function useImageSource(url: string | null | undefined): ImageSource | null {
  const { photos } = useServices();
  return useMemo(() => (url ? buildImageSource(photos, url) : null), [photos, url]);
}
