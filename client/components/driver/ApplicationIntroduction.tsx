import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Button } from "@/components/ui/Button";
import { Illustration } from "@/components/ui/Illustration";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { radii, spacing } from "@/constants/theme";

const BENEFITS = [
  { name: "fare", icon: "cash" },
  { name: "hours", icon: "time" },
  { name: "jobs", icon: "fast-food" },
] as const;

export function ApplicationIntroduction(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ScrollScreen
      header={<StackHeader title={t("account.becomeDriver.title")} />}
      footer={
        <Button
          label={t("driver.introduction.start")}
          onPress={() => navigate("DriverApplicationForm")}
        />
      }
    >
      <BrandGradient style={styles.banner}>
        <Row>
          <Illustration name="bike" size={72} />
          <Illustration name="car" size={72} />
        </Row>
        <AppText role="heading" variant="title" color="onBrand">
          {t("driver.introduction.title")}
        </AppText>
      </BrandGradient>
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`driver.introduction.${name}.title`)}
            subtitle={t(`driver.introduction.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Notice tone="neutral" icon="id-card" message={t("driver.introduction.requirements")} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.card },
});
