import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { radii, spacing } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useConnection";
import { createThemedStyles } from "@/hooks/useTheme";

const RECOVERY_DISPLAY_MS = 2000;

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(false);
  if (!isOnline && !isVisible) setIsVisible(true);

  useEffect(() => {
    if (!isOnline || !isVisible) return;
    const timer = setTimeout(() => setIsVisible(false), RECOVERY_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline, isVisible]);

  if (!isVisible) return null;
  return (
    <Row role="alert" aria-live="polite" gap="sm" style={[styles.pill, isOnline && styles.online]}>
      <Icon name={isOnline ? "cloud-done" : "cloud-offline"} size={16} color="onBrand" />
      <AppText variant="captionLabel" color="onBrand" style={styles.text}>
        {isOnline ? t("common.offline.recovered") : (message ?? t("common.offline.title"))}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: "center",
    minHeight: 32,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.offline,
  },
  online: { backgroundColor: colors.brandGradientStart },
  text: { flexShrink: 1 },
}));
