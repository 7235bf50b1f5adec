import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import { storePhoto } from "@/services/photos";
import type { CameraViewProps } from "@/services/types";

export function NativeCameraView({ ref, facing, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const picture = await cameraRef.current?.takePictureAsync();
      return picture && storePhoto(picture);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
