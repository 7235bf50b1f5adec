import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";

import type { Coordinates } from "@/api/generated";
import type { LinkService } from "@/services/types";

// Google Maps comes first on both systems. openURL rejects if no app handles the scheme, and unlike
// canOpenURL it needs no manifest entry.
async function openDirections({ lat, lng }: Coordinates): Promise<void> {
  const point = `${lat},${lng}`;
  const [googleMapsUrl, fallbackUrl] =
    Platform.OS === "android"
      ? [`google.navigation:q=${point}`, `geo:${point}?q=${point}`]
      : [
          `comgooglemaps://?daddr=${point}&directionsmode=driving`,
          `https://maps.apple.com/?daddr=${point}&dirflg=d`,
        ];
  await openURL(googleMapsUrl).catch(() => openURL(fallbackUrl));
}

export const links: LinkService = {
  openDialer: async (phone) => {
    await openURL(`tel:${phone}`);
  },
  openDirections,
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
