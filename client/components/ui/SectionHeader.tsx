import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <AppText role="heading" variant="heading" flex>
        {title}
      </AppText>
      {action && <Button variant="link" size="compact" {...action} />}
    </Row>
  );
}
