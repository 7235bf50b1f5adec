import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { StateView } from "@/components/ui/StateView";
import type { IllustrationName } from "@/constants/illustrations";
import type { PermissionKind } from "@/services/types";

const ILLUSTRATIONS: Record<PermissionKind, IllustrationName> = {
  location: "pin",
  camera: "camera",
  photos: "gallery",
  notifications: "bell",
};

interface PermissionReasonSheetProps {
  kind: PermissionKind;
  reason?: string;
  onClose: (isAccepted: boolean) => void;
}

export function PermissionReasonSheet({
  kind,
  reason,
  onClose,
}: PermissionReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StateView
        illustration={ILLUSTRATIONS[kind]}
        title={t(`permissions.${kind}.title`)}
        message={reason ?? t(`permissions.${kind}.reason`)}
      />
      <Button label={t("common.actions.continue")} onPress={() => onClose(true)} />
      <Button variant="outline" label={t("common.actions.notNow")} onPress={() => onClose(false)} />
    </>
  );
}

export type DeniedChoice = "alternative" | "settings";

interface PermissionDeniedSheetProps {
  kind: PermissionKind;
  alternativeLabel?: string;
  onClose: (choice?: DeniedChoice) => void;
}

export function PermissionDeniedSheet({
  kind,
  alternativeLabel,
  onClose,
}: PermissionDeniedSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StateView
        illustration={ILLUSTRATIONS[kind]}
        title={t(`permissions.${kind}.deniedTitle`)}
        message={t(`permissions.${kind}.deniedMessage`)}
      />
      {alternativeLabel && (
        <Button label={alternativeLabel} onPress={() => onClose("alternative")} />
      )}
      <Button
        variant={alternativeLabel ? "outline" : "primary"}
        label={t("permissions.openSettings")}
        onPress={() => onClose("settings")}
      />
      {!alternativeLabel && (
        <Button variant="outline" label={t("common.actions.notNow")} onPress={onClose} />
      )}
    </>
  );
}
