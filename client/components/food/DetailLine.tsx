import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import type { ColorName } from "@/constants/theme";

interface DetailLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function DetailLine({ icon, text, color = "textSecondary" }: DetailLineProps): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color} flex>
        {text}
      </AppText>
    </Row>
  );
}
