import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApplicationIntroduction } from "@/components/driver/ApplicationIntroduction";
import { ApplicationStatusView } from "@/components/driver/ApplicationStatusView";
import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useDriverProfile } from "@/hooks/driver/useDriverQueries";

export function DriverApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDriverProfile();
  const header = <StackHeader title={t("driver.title")} />;

  if (query.data === null) return <ApplicationIntroduction />;
  if (query.data) return <ApplicationStatusView header={header} profile={query.data} />;
  return (
    <ScrollScreen header={header}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
