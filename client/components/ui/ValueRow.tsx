import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Layout";

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a receipt or a list of details. */
export function ValueRow({ label, value, isTotal = false }: ValueRowProps): ReactElement {
  return (
    <Row accessible align="flex-start">
      <AppText
        variant={isTotal ? "heading" : "small"}
        color={isTotal ? "text" : "textSecondary"}
        flex
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? "heading" : "small"} align="end" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: "60%" } });
