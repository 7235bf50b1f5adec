import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppPressable } from "@/components/ui/AppPressable";
import { Circle } from "@/components/ui/Circle";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { darkColors, radii, spacing } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/types";
import type { CameraHandle, CameraViewProps } from "@/services/types";
import { cameraResult } from "@/stores/screenResults";
import { showToast } from "@/stores/toast";

export function CameraScreen({ navigation }: ScreenProps<"Camera">): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraViewProps["facing"]>("back");
  const [isReady, setIsReady] = useState(false);
  const capture = useMutation({ mutationFn: async () => cameraRef.current?.takePhoto() });

  useEffect(() => () => cameraResult.submitValue(undefined), []);

  function returnPhoto(uri: string | undefined): void {
    if (!uri) return;
    cameraResult.submitValue(uri);
    navigation.goBack();
  }

  function handleCameraError(): void {
    showToast({ kind: "error", message: t("photos.cameraUnavailable") });
    navigation.goBack();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <LightStatusBar />
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          onReady={() => setIsReady(true)}
          onError={handleCameraError}
        />
      </View>
      <Row justify="space-between" style={styles.controls}>
        <IconButton
          variant="onBrand"
          icon="close"
          label={t("common.actions.close")}
          onPress={navigation.goBack}
        />
        <AppPressable
          aria-label={t("photos.shutter")}
          disabled={!isReady || capture.isPending}
          onPress={() => capture.mutate(undefined, { onSuccess: returnPhoto })}
        >
          <Circle size={80} color="onBrandTint">
            <Circle size={64} color="onBrand" />
          </Circle>
        </AppPressable>
        <IconButton
          variant="onBrand"
          icon="camera-reverse"
          label={t("photos.switchCamera")}
          onPress={() => setFacing(facing === "back" ? "front" : "back")}
        />
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  preview: { flex: 1, overflow: "hidden", borderRadius: radii.card },
  controls: { padding: spacing.xxxl },
});
