import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { Coordinates } from "@/api/generated";

const GLIDE_STEP_COUNT = 30;
const GLIDE_STEP_MS = 40;

/** Returns a position that moves to `target` in small steps. */
export function useGlidingPosition({ lat, lng }: Coordinates): Coordinates {
  const stepCount = useReducedMotion() ? 1 : GLIDE_STEP_COUNT;
  const [position, setPosition] = useState({ lat, lng });
  const getPosition = useEffectEvent(() => position);

  useEffect(() => {
    const start = getPosition();
    if (start.lat === lat && start.lng === lng) return;
    let step = 0;
    const timer = setInterval(() => {
      const remaining = 1 - ++step / stepCount;
      setPosition({
        lat: lat + (start.lat - lat) * remaining,
        lng: lng + (start.lng - lng) * remaining,
      });
      if (step === stepCount) clearInterval(timer);
    }, GLIDE_STEP_MS);
    return () => clearInterval(timer);
  }, [lat, lng, stepCount]);

  return position;
}
