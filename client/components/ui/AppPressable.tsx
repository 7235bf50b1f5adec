import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { motion } from "@/constants/theme";

export interface AppPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the app's pressed and disabled appearance, and the role of a button. */
export function AppPressable({ style, ...props }: AppPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [pressed && styles.pressed, props.disabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.5 },
});
