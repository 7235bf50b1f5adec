import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useDirection } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN = /^(arrow|chevron)-(back|forward)|^send|^log-(in|out)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useDirection() === "rtl" && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
