import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from "react";
import { type StyleProp, TextInput, type TextInputProps, type ViewStyle } from "react-native";

import { Row } from "@/components/ui/Layout";
import { MAX_FONT_SCALE, radii, sizes, spacing } from "@/constants/theme";
import { useFontStyle } from "@/hooks/useFontStyle";
import { useDirection } from "@/hooks/useLocale";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

/** True inside a bottom sheet, which moves above the keyboard only for its own input component. */
export const IsInSheetContext = createContext(false);

type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends BaseInputProps {
  "aria-label": string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** For phone numbers, plates and other values that read left to right in every language. */
  isLeftToRight?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Input({
  leading,
  trailing,
  isInvalid = false,
  isLeftToRight = false,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = useFontStyle("body", props.value ?? "");
  const appDirection = useDirection();
  const direction = isLeftToRight ? "ltr" : appDirection;
  const BaseInput = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<BaseInputProps>;

  return (
    <Row
      gap="sm"
      style={[
        styles.container,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        { direction },
        containerStyle,
      ]}
    >
      {leading}
      <BaseInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // Unlike Text, TextInput does not mirror textAlign.
        style={[
          styles.input,
          { fontFamily, fontSize, textAlign: direction === "rtl" ? "right" : "left" },
          style,
        ]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createThemedStyles((colors) => ({
  container: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * BORDER_WIDTH,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.none,
    color: colors.text,
  },
}));
