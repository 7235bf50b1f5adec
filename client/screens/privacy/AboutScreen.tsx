import Constants from "expo-constants";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { radii } from "@/constants/theme";
import { useLinks } from "@/hooks/useLinks";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { formatPhone } from "@/lib/format";

import appIcon from "../../../assets/icon.png";

const PRIVACY_TOPICS = [
  { name: "stored", icon: "server" },
  { name: "phone", icon: "call" },
  { name: "location", icon: "location" },
  { name: "security", icon: "lock-closed" },
  { name: "deletion", icon: "trash" },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { supportPhone, mapAttribution } = useServiceInfo();
  const { openDialer } = useLinks();
  return (
    <ScrollScreen header={<StackHeader title={t("account.settings.about")} />}>
      <Column gap="xs" align="center">
        <Image aria-hidden source={appIcon} style={styles.icon} />
        <AppText variant="title">{t("privacy.about.appName")}</AppText>
        <AppText variant="small" color="textSecondary">
          {t("privacy.about.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </Column>
      <RowGroup>
        <ListRow
          icon="headset"
          title={t("privacy.about.callSupport")}
          subtitle={formatPhone(supportPhone)}
          onPress={() => openDialer(supportPhone)}
        />
      </RowGroup>
      <Column gap="md">
        <SectionHeader title={t("privacy.summary.title")} />
        <RowGroup>
          {PRIVACY_TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.summary.${name}.title`)}
              subtitle={t(`privacy.summary.${name}.message`)}
            />
          ))}
        </RowGroup>
      </Column>
      <Card variant="filled">
        <Column gap="xs">
          <AppText variant="smallLabel">{t("privacy.about.mapData")}</AppText>
          <AppText variant="small" color="textSecondary">
            {mapAttribution}
          </AppText>
        </Column>
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ icon: { width: 80, height: 80, borderRadius: radii.card } });
