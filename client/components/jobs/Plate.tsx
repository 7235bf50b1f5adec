import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

export function Plate({ plate }: { plate: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={t("jobs.plate", { plate })} style={styles.plate}>
      <AppText variant="label" align="center" style={styles.text}>
        {plate}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plate: {
    maxWidth: 132,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.small,
  },
  text: { writingDirection: "ltr" },
}));
