import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { type ScrollViewProps, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

// Keeps a focused field, its error and the footer visible above the keyboard.
const FOCUSED_FIELD_OFFSET = 130;

interface ScreenProps {
  header: ReactNode;
  /** The screen's main action, fixed to the bottom. */
  footer?: ReactNode;
  offlineMessage?: string;
  children: ReactNode;
}

/** A screen whose content, such as a list, does its own scrolling. It shrinks for the keyboard. */
export function Screen({ header, footer, offlineMessage, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const padding = useSafeAreaPadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-padding.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.screen, padding]}>
        {header}
        <OfflineBanner message={offlineMessage} />
        <View style={styles.screen}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen with padded, scrolling content that follows the focused field. */
export function ScrollScreen({
  header,
  footer,
  offlineMessage,
  refreshControl,
  children,
}: ScreenProps & Pick<ScrollViewProps, "refreshControl">): ReactElement {
  const styles = useStyles();
  const padding = useSafeAreaPadding();
  return (
    <View style={[styles.screen, padding]}>
      {header}
      <OfflineBanner message={offlineMessage} />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: padding.paddingBottom }} style={styles.footer}>
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The tab bar covers the bottom inset, so a screen inside a tab needs no bottom padding. */
export function useSafeAreaPadding(): { paddingTop: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return { paddingTop: insets.top, paddingBottom: isInTab ? 0 : insets.bottom };
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
