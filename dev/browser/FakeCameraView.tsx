import { AppText } from "@/components/ui/AppText";
import { Illustration } from "@/components/ui/Illustration";
import { Column } from "@/components/ui/Layout";
import type { CameraViewProps } from "@/services/types";
import { type ReactElement, useImperativeHandle } from "react";

import { browserPhotos } from "./browserPhotos";

export function FakeCameraView({ ref, onReady }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await browserPhotos.pickFromGallery(1))[0],
  }));
  return (
    <Column flex gap="md" align="center" justify="center" onLayout={onReady}>
      <Illustration name="camera" size={96} />
      <AppText color="onBrand">In the preview, the shutter picks a file.</AppText>
    </Column>
  );
}
