import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Toggle } from "@/components/ui/Toggle";

interface DriverMayCallRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  caller?: "driver" | "courier";
}

export function DriverMayCallRow({
  value,
  onChange,
  caller = "driver",
}: DriverMayCallRowProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`jobs.mayCall.${caller}`);
  return (
    <Row gap="sm">
      <Icon name="call-outline" color="primaryText" />
      <Column flex>
        <AppText variant="small">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(value ? "jobs.mayCall.numberShown" : "jobs.mayCall.numberHidden")}
        </AppText>
      </Column>
      <Toggle label={label} value={value} onChange={onChange} />
    </Row>
  );
}
