import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Illustration } from "@/components/ui/Illustration";
import type { IllustrationName } from "@/constants/illustrations";
import { motion, radii } from "@/constants/theme";
import { useImageSource } from "@/hooks/photos/useImageSource";
import { createThemedStyles } from "@/hooks/useTheme";

interface PhotoProps {
  /** A URL from the API, or a local URI. */
  url: string | null | undefined;
  /** Shown while the photo loads, and if it is missing. */
  placeholder?: IllustrationName;
  label?: string;
  contentFit?: "cover" | "contain";
  style?: StyleProp<ViewStyle>;
  /** Overlays, positioned absolutely. */
  children?: ReactNode;
}

export function Photo({
  url,
  placeholder,
  label,
  contentFit,
  style,
  children,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const source = useImageSource(url);
  return (
    <View style={[styles.frame, placeholder && styles.placeholder, style]}>
      {placeholder && <Illustration name={placeholder} size={40} />}
      {source && (
        <Image
          source={source}
          recyclingKey={url}
          accessible={label !== undefined}
          accessibilityLabel={label}
          contentFit={contentFit}
          transition={motion.fastMs}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.photo,
  },
  placeholder: { backgroundColor: colors.primaryTint },
}));
