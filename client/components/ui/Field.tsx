import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const message = error ?? hint;
  return (
    <Column gap="sm">
      <AppText variant="smallLabel">{label}</AppText>
      {children}
      {message ? (
        <AppText
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "danger" : "textSecondary"}
        >
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}
