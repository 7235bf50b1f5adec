import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DriverCardPublic, RidePublic } from "@/api/generated";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { chooseOption } from "@/components/ui/sheets/chooseOption";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useShareTrip } from "@/hooks/rides/useShareTrip";
import { useLinks } from "@/hooks/useLinks";
import { createThemedStyles } from "@/hooks/useTheme";

const EMERGENCY_SERVICES = [
  { name: "police", phone: "15", icon: "call" },
  { name: "rescue", phone: "1122", icon: "medkit" },
] as const;

interface SafetyButtonProps {
  ride: RidePublic;
  driver: DriverCardPublic;
}

export function SafetyButton({ ride, driver }: SafetyButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openDialer } = useLinks();
  const shareTrip = useShareTrip(ride, driver);

  async function openSafetySheet(): Promise<void> {
    const runAction = await chooseOption<() => Promise<void>>({
      title: t("rides.safety.title"),
      message: t("rides.safety.message", { name: driver.name, plate: driver.plate }),
      options: [
        {
          value: shareTrip,
          icon: "share-social",
          title: t("rides.safety.share.title"),
          subtitle: t("rides.safety.share.subtitle"),
        },
        ...EMERGENCY_SERVICES.map(({ name, phone, icon }) => ({
          value: () => openDialer(phone),
          icon,
          tone: "danger" as const,
          title: t(`rides.safety.${name}.title`, { phone }),
          subtitle: t(`rides.safety.${name}.subtitle`),
        })),
      ],
    });
    await runAction?.();
  }

  return (
    <AppPressable onPress={openSafetySheet} style={styles.button}>
      <Icon name="shield-checkmark" size={18} color="primaryText" />
      <AppText variant="smallLabel">{t("rides.safety.title")}</AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
}));
