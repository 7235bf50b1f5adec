import type { Coordinates } from "@/api/generated";
import type { LocationService, PositionSample } from "@/services/types";

export const SADDAR: Coordinates = { lat: 33.9985, lng: 71.544 };

/** A position inside the bundled region, wherever the developer is. */
export function createSimulatedLocation(
  getPosition: () => Coordinates = () => SADDAR,
): LocationService {
  let timer: ReturnType<typeof setInterval> | undefined;

  function takeSample(): PositionSample {
    return { ...getPosition(), accuracyMeters: 5, timestamp: Date.now() };
  }

  return {
    getCurrentPosition: async () => takeSample(),
    startTracking: async ({ intervalMs, onSamples }) => {
      clearInterval(timer);
      timer = setInterval(() => void onSamples([takeSample()]), intervalMs);
      void onSamples([takeSample()]);
    },
    stopTracking: async () => clearInterval(timer),
  };
}
