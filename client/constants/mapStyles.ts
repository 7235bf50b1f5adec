import type { MapStyleElement } from "react-native-maps";

import { darkColors } from "@/constants/theme";

// Shop icons would compete with the app's markers; landmarks stay.
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  { featureType: "poi.business", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: darkColors.surface }] },
  { elementType: "labels.text.fill", stylers: [{ color: darkColors.textSecondary }] },
  { elementType: "labels.text.stroke", stylers: [{ color: darkColors.background }] },
  { featureType: "road", elementType: "geometry.fill", stylers: [{ color: darkColors.border }] },
  {
    featureType: "road.highway",
    elementType: "geometry.fill",
    stylers: [{ color: darkColors.control }],
  },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: darkColors.ridesTint }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: darkColors.marketTint }] },
  ...LIGHT_MAP_STYLE,
];
