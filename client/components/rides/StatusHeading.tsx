import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface StatusHeadingProps {
  title: string;
  subtitle: string;
  trailing: ReactNode;
}

export function StatusHeading({ title, subtitle, trailing }: StatusHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <Row>
      <Column flex>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
