import type { ReactElement } from "react";
import { View } from "react-native";

import { Circle } from "@/components/ui/Circle";
import { Icon } from "@/components/ui/Icon";
import { Illustration } from "@/components/ui/Illustration";
import { createThemedStyles } from "@/hooks/useTheme";

export type MarkerKind = "pickup" | "dropoff" | "home" | "restaurant" | "bike" | "car" | "scooter";

export function MarkerIcon({ kind }: { kind: MarkerKind }): ReactElement {
  const styles = useStyles();
  switch (kind) {
    case "pickup":
    case "dropoff":
      return <StopSymbol kind={kind} size={24} />;
    case "home":
    case "restaurant":
      return (
        <Circle size={38} color={kind === "home" ? "text" : "primary"} style={styles.outlined}>
          <Icon name={kind} size={18} color="background" />
        </Circle>
      );
    default:
      return (
        <Circle size={40} color="onBrand" style={styles.vehicle}>
          <Illustration name={kind} size={28} />
        </Circle>
      );
  }
}

interface StopSymbolProps {
  kind: "pickup" | "dropoff";
  size?: number;
}

/** The ring of a pickup or the square of a drop-off, on the map and beside an address. */
export function StopSymbol({ kind, size = 16 }: StopSymbolProps): ReactElement {
  const styles = useStyles();
  const borderRadius = kind === "pickup" ? size / 2 : size / 3;
  return (
    <View
      style={[styles[kind], { width: size, height: size, borderWidth: size * 0.3, borderRadius }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  pickup: { borderColor: colors.primary, backgroundColor: colors.onBrand },
  dropoff: { borderColor: colors.text, backgroundColor: colors.background },
  outlined: { borderWidth: 2, borderColor: colors.background },
  vehicle: { borderWidth: 1, borderColor: colors.control },
}));
