import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import type { NotificationTarget } from "@/api/generated";
import type { NotificationLink } from "@/services/types";

const onScreenTargets = new Set<{ target: NotificationTarget; targetId?: string | null }>();

/** Suppresses toasts about what the focused screen shows: `targetId`, or all of `target`. */
export function useOnScreenTarget(target: NotificationTarget, targetId?: string | null): void {
  useFocusEffect(
    useCallback(() => {
      const entry = { target, targetId };
      onScreenTargets.add(entry);
      return () => void onScreenTargets.delete(entry);
    }, [target, targetId]),
  );
}

export function isTargetOnScreen(link: NotificationLink): boolean {
  return [...onScreenTargets].some(
    ({ target, targetId }) =>
      target === link.target && (targetId === undefined || targetId === link.targetId),
  );
}
