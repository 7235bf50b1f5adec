import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Layout";
import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { extractDigits } from "@/lib/digits";

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, which keeps paste and SMS autofill working. */
export function CodeInput({
  label,
  code,
  isInvalid,
  isDisabled,
  onChange,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap="sm" style={{ direction: "ltr" }}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              !isDisabled && index === code.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        readOnly={isDisabled}
        value={code}
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: "transparent" },
}));
