import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApplicationIntroduction } from "@/components/applications/ApplicationIntroduction";
import { DriverStatusView } from "@/components/driver/DriverStatusView";
import { Button } from "@/components/ui/Button";
import { QueryFallback } from "@/components/ui/QueryView";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useDriverProfile } from "@/hooks/driver/useDriverQueries";
import type { ScreenProps } from "@/navigation/types";

export function DriverApplicationScreen({
  navigation,
}: ScreenProps<"DriverApplication">): ReactElement {
  const { t } = useTranslation();
  const query = useDriverProfile();
  const header = <StackHeader title={t("driver.title")} />;

  if (query.data) return <DriverStatusView header={header} profile={query.data} />;
  if (query.data === undefined) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={t("driver.introduction.start")}
          onPress={() => navigation.navigate("DriverApplicationForm")}
        />
      }
    >
      <ApplicationIntroduction applicantRole="driver" />
    </ScrollScreen>
  );
}
