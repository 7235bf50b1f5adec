import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BrandGradient } from "@/components/ui/BrandGradient";
import { Illustration } from "@/components/ui/Illustration";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { radii, spacing } from "@/constants/theme";

const ILLUSTRATIONS = { driver: ["bike", "car"], vendor: ["shop", "food"] } as const;

const BENEFITS = {
  driver: [
    { textKey: "driver.introduction.fare", icon: "cash" },
    { textKey: "driver.introduction.hours", icon: "time" },
    { textKey: "driver.introduction.jobs", icon: "fast-food" },
  ],
  vendor: [
    { textKey: "vendor.introduction.menu", icon: "restaurant" },
    { textKey: "vendor.introduction.delivery", icon: "bicycle" },
    { textKey: "vendor.introduction.cash", icon: "cash" },
  ],
} as const;

export type ApplicantRole = "driver" | "vendor";

export function ApplicationIntroduction({
  applicantRole,
}: {
  applicantRole: ApplicantRole;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BrandGradient style={styles.banner}>
        <Row>
          {ILLUSTRATIONS[applicantRole].map((name) => (
            <Illustration key={name} name={name} size={72} />
          ))}
        </Row>
        <AppText role="heading" variant="title" color="onBrand">
          {t(`${applicantRole}.introduction.title`)}
        </AppText>
        <AppText variant="small" color="onBrand">
          {t(`${applicantRole}.introduction.message`)}
        </AppText>
      </BrandGradient>
      <RowGroup>
        {BENEFITS[applicantRole].map(({ textKey, icon }) => (
          <ListRow
            key={textKey}
            icon={icon}
            title={t(`${textKey}.title`)}
            subtitle={t(`${textKey}.subtitle`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.card },
});
