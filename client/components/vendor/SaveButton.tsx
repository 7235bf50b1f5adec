import type { ReactElement } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { useIsUploadingPhoto } from "@/hooks/photos/usePhotoUpload";
import { useIsOnline } from "@/hooks/useConnection";

/** The submit button of a form with a photo. It is disabled offline and during an upload. */
export function SaveButton(props: ButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const isUploadingPhoto = useIsUploadingPhoto();
  return <Button disabled={!isOnline || isUploadingPhoto} {...props} />;
}
