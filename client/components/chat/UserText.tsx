import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import type { ColorName } from "@/constants/theme";
import { useDirection } from "@/hooks/useLocale";
import { getTextDirection } from "@/lib/chat";

/** A paragraph that a user wrote. It is selectable, and aligned by its own direction. */
export function UserText({ text, color }: { text: string; color?: ColorName }): ReactElement {
  const appDirection = useDirection();
  const writingDirection = getTextDirection(text) ?? "ltr";
  return (
    <AppText
      selectable
      color={color}
      align={writingDirection === appDirection ? "start" : "end"}
      style={{ writingDirection }}
    >
      {text}
    </AppText>
  );
}
