import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { type Decision, isDestructiveDecision, useDecision } from "@/hooks/admin/useDecision";
import { useIsOnline } from "@/hooks/useConnection";

interface DecisionButtonProps extends Pick<ButtonProps, "variant" | "size" | "flex"> {
  decision: Decision;
  targetId: string;
  /** The target's name, for the title of the sheet. */
  name?: string;
}

export function DecisionButton({
  decision,
  targetId,
  name,
  ...buttonProps
}: DecisionButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { startDecision, isPending } = useDecision(decision, targetId, name);
  return (
    <Button
      label={t(`admin.decisions.${decision}.action`)}
      variant={isDestructiveDecision(decision) ? "dangerOutline" : "primary"}
      disabled={!isOnline}
      isLoading={isPending}
      onPress={startDecision}
      {...buttonProps}
    />
  );
}
