import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppPressable } from "@/components/ui/AppPressable";
import { motion, radii, shadows, sizes } from "@/constants/theme";
import { useDirection } from "@/hooks/useLocale";
import { createThemedStyles } from "@/hooks/useTheme";

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch that mirrors with the app's language; the platform's follows the phone's. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  const onOffset = useDirection() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? onOffset : 0, { duration: motion.fastMs }) }],
  }));
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.control },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
    boxShadow: shadows.control,
  },
}));
