import { type ReactElement, useEffect } from "react";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { type ColorName, motion, radii, shadows, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles } from "@/hooks/useTheme";
import { hideToast, type Toast, useToastStore } from "@/stores/toast";

const TOAST_DURATION_MS = 5000;
// The toast sits below the header, so that the back button stays usable.
const HEADER_CLEARANCE = 60;

const ICONS: Record<Toast["kind"], { name: IconName; color: ColorName }> = {
  success: { name: "checkmark-circle", color: "primaryText" },
  error: { name: "alert-circle", color: "danger" },
  notification: { name: "notifications", color: "primaryText" },
};

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function handlePress(): void {
    hideToast();
    toast?.onPress?.();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(motion.normalMs)}
      style={[styles.position, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <AppPressable role="alert" onPress={handlePress} style={styles.toast}>
        <Icon size={24} {...ICONS[toast.kind]} />
        <Column flex>
          {toast.title ? <AppText variant="smallLabel">{toast.title}</AppText> : null}
          <AppText variant="small" numberOfLines={4}>
            {toast.message}
          </AppText>
        </Column>
      </AppPressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: "absolute", start: spacing.lg, end: spacing.lg },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
}));
