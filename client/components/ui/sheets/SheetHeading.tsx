import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";

export interface SheetHeadingProps {
  title: string;
  message?: string;
}

export function SheetHeading({ title, message }: SheetHeadingProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
    </Column>
  );
}
