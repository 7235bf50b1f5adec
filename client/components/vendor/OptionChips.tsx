import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";

interface OptionChipsProps<Value> {
  options: Value[];
  value: Value;
  onChange: (value: Value) => void;
  formatLabel?: (value: Value) => string;
}

export function OptionChips<Value extends string | number>({
  options,
  value,
  onChange,
  formatLabel = String,
}: OptionChipsProps<Value>): ReactElement {
  return (
    <Row wrap gap="sm" style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option}
          label={formatLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

// A chip's touch target is taller than the chip, which already separates the lines.
const styles = StyleSheet.create({ row: { rowGap: 0 } });
