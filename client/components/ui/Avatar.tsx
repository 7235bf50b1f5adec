import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Icon } from "@/components/ui/Icon";
import { Photo } from "@/components/ui/Photo";
import { radii } from "@/constants/theme";
import { hasArabicScript } from "@/lib/textDirection";

const LARGE_AVATAR_SIZE = 64;

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ name, photoUrl, size = 48 }: AvatarProps): ReactElement {
  const initials = getInitials(name);
  return (
    <Circle aria-hidden size={size} color="primaryTint">
      {initials ? (
        <AppText
          variant={size >= LARGE_AVATAR_SIZE ? "largeTitle" : "label"}
          color="primaryText"
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="primaryText" />
      )}
      <Photo url={photoUrl} style={[StyleSheet.absoluteFill, styles.photo]} />
    </Circle>
  );
}

function getInitials(name: string): string {
  // Two Arabic-script initials would join and read as a word.
  const words = name
    .trim()
    .split(/\s+/)
    .slice(0, hasArabicScript(name) ? 1 : 2);
  return words
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

const styles = StyleSheet.create({ photo: { borderRadius: radii.pill } });
