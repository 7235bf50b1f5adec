import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { getErrorMessage } from "@/api/errors";
import type { PhotoPublic, PhotoPurpose } from "@/api/generated";
import { uploadLocalPhoto } from "@/api/photos";
import { INLINE_ERROR_OPTIONS } from "@/api/queryClient";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useServices } from "@/hooks/useServices";

const UPLOAD_MUTATION_KEY = ["uploadPhoto"];

export interface PhotoUploadState {
  localUri: string | undefined;
  /** From 0 to 1 while uploading, otherwise undefined. */
  progress: number | undefined;
  errorMessage: string | undefined;
  pickPhoto: () => Promise<void>;
  retryUpload: () => void;
  clearPhoto: () => void;
}

/** Picks one photo and uploads it at once. */
export function usePhotoUpload(
  purpose: PhotoPurpose,
  onUploaded: (photo: PhotoPublic) => void,
): PhotoUploadState {
  const { photos } = useServices();
  const pickPhotos = usePhotoPicker();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (uri: string) =>
      uploadLocalPhoto(photos, { uri, purpose, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess: (photo) => onUploaded(photo),
  });
  const localUri = upload.variables;

  useEffect(() => (localUri ? () => photos.deletePhoto(localUri) : undefined), [photos, localUri]);

  return {
    localUri,
    progress: upload.isPending ? progress : undefined,
    errorMessage: upload.error ? getErrorMessage(upload.error) : undefined,
    pickPhoto: async () => {
      const [uri] = await pickPhotos();
      if (uri) upload.mutate(uri);
    },
    retryUpload: () => {
      if (localUri) upload.mutate(localUri);
    },
    clearPhoto: upload.reset,
  };
}

/** A form must wait for this before it submits, or it would be saved without its photo. */
export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
