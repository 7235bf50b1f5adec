import * as Location from "expo-location";
import { Platform } from "react-native";

import type { PositionSample } from "@/services/types";

const POSITION_TIMEOUT_MS = 12_000;
const LAST_KNOWN_POSITION_LIMITS = { maxAge: 120_000, requiredAccuracy: 200 };

export function convertLocation({ coords, timestamp }: Location.LocationObject): PositionSample {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    // iOS reports fractional milliseconds.
    timestamp: Math.round(timestamp),
  };
}

/** Rejects if the phone's location switch is off. Android first offers to turn it on. */
export async function requireLocationServices(): Promise<void> {
  if (await Location.hasServicesEnabledAsync()) return;
  if (Platform.OS !== "android") throw new Error("location services are disabled");
  await Location.enableNetworkProviderAsync();
}

/** Resolves to a new position, or to a recent one if none arrives in `POSITION_TIMEOUT_MS`. */
export async function getCurrentPosition(): Promise<PositionSample> {
  await requireLocationServices();
  try {
    return convertLocation(await requestLocation());
  } catch (error) {
    const lastLocation = await Location.getLastKnownPositionAsync(LAST_KNOWN_POSITION_LIMITS);
    if (!lastLocation) throw error;
    return convertLocation(lastLocation);
  }
}

// expo-location has no timeout option.
function requestLocation(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // The dialog would appear on every request to a user who allows only GPS.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
