import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IsInSheetContext } from "@/components/ui/Input";
import { Column } from "@/components/ui/Layout";
import { motion, radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { type OpenSheet, useSheetStore } from "@/stores/sheet";

const ANIMATION_CONFIG = { duration: motion.normalMs };

/** Shows the sheet of `openSheet` above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheet = useSheetStore((state) => state.sheet);
  return (
    <>
      <Column flex collapsable={false} aria-hidden={sheet !== null}>
        {children}
      </Column>
      {sheet && <Sheet key={sheet.id} {...sheet} />}
    </>
  );
}

function Sheet({ content, dismiss }: OpenSheet): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={dismiss} style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        onClose={dismiss}
        topInset={insets.top + spacing.xxl}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <IsInSheetContext value>{content}</IsInSheetContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.actions.close")}
      accessibilityHint={t("common.actions.close")}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: radii.sheet, backgroundColor: colors.background },
  handle: { width: 44, height: 5, backgroundColor: colors.border },
  content: { paddingHorizontal: spacing.lg },
}));
