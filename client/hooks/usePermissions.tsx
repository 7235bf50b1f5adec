import { useMemo } from "react";

import {
  type DeniedChoice,
  PermissionDeniedSheet,
  PermissionReasonSheet,
} from "@/components/permissions/PermissionSheets";
import { useServices } from "@/hooks/useServices";
import type { PermissionKind, PermissionService, PermissionStatus } from "@/services/types";
import { usePreferencesStore } from "@/stores/preferences";
import { openSheet } from "@/stores/sheet";

interface PermissionTexts {
  /** Replaces the general reason for this kind of permission. */
  reason?: string;
  /** Names another way to do the task, offered if the permission is denied. */
  alternativeLabel?: string;
}

type PermissionOutcome = "granted" | "denied" | "alternative";

interface Permissions {
  /** For an action that the user chose: gives the reason, asks, and explains a denial. */
  requirePermission: (kind: PermissionKind, texts?: PermissionTexts) => Promise<PermissionOutcome>;
  /** For a feature that works without the permission: asks at most once on this phone. */
  suggestPermission: (kind: PermissionKind, texts?: PermissionTexts) => Promise<boolean>;
}

export function usePermissions(): Permissions {
  const { permissions } = useServices();
  return useMemo(
    () => ({
      requirePermission: (kind, texts = {}) => requirePermission(permissions, kind, texts),
      suggestPermission: (kind, texts = {}) => suggestPermission(permissions, kind, texts),
    }),
    [permissions],
  );
}

async function requirePermission(
  service: PermissionService,
  kind: PermissionKind,
  { reason, alternativeLabel }: PermissionTexts,
): Promise<PermissionOutcome> {
  const currentStatus = await service.getStatus(kind);
  const status =
    currentStatus === "askable" ? await explainAndRequest(service, kind, reason) : currentStatus;
  if (status === "granted") return "granted";
  if (status === "dismissed") return "denied";

  const choice = await openSheet<DeniedChoice>((close) => (
    <PermissionDeniedSheet kind={kind} alternativeLabel={alternativeLabel} onClose={close} />
  ));
  if (choice === "settings") await service.openSettings();
  return choice === "alternative" ? "alternative" : "denied";
}

async function suggestPermission(
  service: PermissionService,
  kind: PermissionKind,
  { reason }: PermissionTexts,
): Promise<boolean> {
  const status = await service.getStatus(kind);
  const wasExplained = usePreferencesStore.getState().explainedPermissions.includes(kind);
  if (status !== "askable" || wasExplained) return status === "granted";
  return (await explainAndRequest(service, kind, reason)) === "granted";
}

async function explainAndRequest(
  service: PermissionService,
  kind: PermissionKind,
  reason: string | undefined,
): Promise<PermissionStatus | "dismissed"> {
  usePreferencesStore.setState(({ explainedPermissions }) => ({
    explainedPermissions: [...new Set([...explainedPermissions, kind])],
  }));
  const isAccepted = await openSheet<boolean>((close) => (
    <PermissionReasonSheet kind={kind} reason={reason} onClose={close} />
  ));
  return isAccepted ? service.requestPermission(kind) : "dismissed";
}
