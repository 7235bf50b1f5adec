import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Circle } from "@/components/ui/Circle";
import { Column } from "@/components/ui/Layout";

const PULSE_DURATION_MS = 2000;
const MAX_PULSE_OPACITY = 0.35;

/** Rings around the map's centre. The overlay takes the touches, so the pickup stays centred. */
export function SearchPulse(): ReactElement {
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: MAX_PULSE_OPACITY * (1 - progress.get()),
    transform: [{ scale: progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <Column aria-hidden collapsable={false} align="center" justify="center" style={styles.overlay}>
      <Circle size={150} color="primary" style={styles.ring} />
      <Circle size={80} color="primary" style={styles.ring} />
      <Animated.View style={pulseStyle}>
        <Circle size={280} color="primary" />
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, overflow: "hidden" },
  ring: { position: "absolute", opacity: 0.12 },
});
