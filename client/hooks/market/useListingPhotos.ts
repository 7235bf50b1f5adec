import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getErrorBody } from "@/api/errors";
import { uploadLocalPhoto } from "@/api/photos";
import { MAX_LISTING_PHOTO_COUNT } from "@/constants/listings";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useIsOnline } from "@/hooks/useConnection";
import { useServices } from "@/hooks/useServices";
import type { FormPhoto, ListingFormValues } from "@/lib/listingForm";

export type UploadState =
  { status: "uploading"; progress: number } | { status: "failed"; error: unknown };

export interface ListingPhotos {
  photos: FormPhoto[];
  errorMessage: string | undefined;
  uploadsByUri: Record<string, UploadState | undefined>;
  addPhotos: () => Promise<void>;
  removePhoto: (photo: FormPhoto) => void;
  makeCover: (photo: FormPhoto) => void;
  startUploads: () => void;
  /** Calls `save` once every photo has an id, and again if the server had deleted an upload. */
  saveAfterUploads: (save: () => Promise<void>) => Promise<void>;
}

/** Edits and uploads the `photos` field of `form`. */
export function useListingPhotos(form: UseFormReturn<ListingFormValues>): ListingPhotos {
  const { t } = useTranslation();
  const photoService = useServices().photos;
  const isOnline = useIsOnline();
  const pickPhotos = usePhotoPicker();
  const runningUploads = useRef(new Map<string, Promise<void>>());
  const [uploadsByUri, setUploadsByUri] = useState<ListingPhotos["uploadsByUri"]>({});
  const { field, fieldState } = useController({
    control: form.control,
    name: "photos",
    rules: {
      validate: (photos, { type }) =>
        type === "service" || photos.length > 0 || t("market.photos.required"),
    },
  });

  // Uploads finish between renders, so `field.value` may be out of date.
  function updatePhotos(update: (photos: FormPhoto[]) => FormPhoto[]): void {
    field.onChange(update(form.getValues("photos")));
  }

  function setUploadState(uri: string, state: UploadState | undefined): void {
    setUploadsByUri((states) => ({ ...states, [uri]: state }));
  }

  async function uploadPhoto(uri: string): Promise<void> {
    const onProgress = (progress: number): void =>
      setUploadState(uri, { status: "uploading", progress });
    try {
      onProgress(0);
      const { id } = await uploadLocalPhoto(photoService, { uri, purpose: "listing", onProgress });
      // Updating the form for a removed photo would store a discarded draft again.
      if (!form.getValues("photos").some((photo) => photo.uri === uri)) return;
      updatePhotos((photos) =>
        photos.map((photo) => (photo.uri === uri ? { ...photo, id } : photo)),
      );
      setUploadState(uri, undefined);
    } catch (error) {
      setUploadState(uri, { status: "failed", error });
      throw error;
    } finally {
      runningUploads.current.delete(uri);
    }
  }

  function uploadPendingPhotos(): Promise<void>[] {
    const pendingPhotos = form.getValues("photos").filter((photo) => photo.id === null);
    return pendingPhotos.map(({ uri }) => {
      const upload = runningUploads.current.get(uri) ?? uploadPhoto(uri);
      runningUploads.current.set(uri, upload);
      return upload;
    });
  }

  function startUploads(): void {
    if (isOnline) void Promise.allSettled(uploadPendingPhotos());
  }

  const resumeUploads = useEffectEvent(startUploads);
  useEffect(() => resumeUploads(), [isOnline, field.value.length]);

  async function saveAfterUploads(save: () => Promise<void>): Promise<void> {
    await Promise.all(uploadPendingPhotos());
    try {
      await save();
    } catch (error) {
      // The server deletes an upload that no listing has used within a day.
      if (getErrorBody(error)?.code !== "photo_not_found") throw error;
      updatePhotos((photos) =>
        photos.map((photo) => (photo.isLocal ? { ...photo, id: null } : photo)),
      );
      await Promise.all(uploadPendingPhotos());
      await save();
    }
  }

  async function addPhotos(): Promise<void> {
    const uris = await pickPhotos(MAX_LISTING_PHOTO_COUNT - field.value.length);
    for (const uri of uris) {
      updatePhotos((photos) => [...omitPhoto(photos, uri), { uri, isLocal: true, id: null }]);
    }
  }

  function removePhoto({ uri, isLocal }: FormPhoto): void {
    updatePhotos((photos) => omitPhoto(photos, uri));
    if (isLocal) photoService.deletePhoto(uri);
  }

  function makeCover({ uri }: FormPhoto): void {
    updatePhotos((photos) => [
      ...photos.filter((photo) => photo.uri === uri),
      ...omitPhoto(photos, uri),
    ]);
  }

  return {
    photos: field.value,
    errorMessage: fieldState.error?.message,
    uploadsByUri,
    addPhotos,
    removePhoto,
    makeCover,
    startUploads,
    saveAfterUploads,
  };
}

function omitPhoto(photos: FormPhoto[], uri: string): FormPhoto[] {
  return photos.filter((photo) => photo.uri !== uri);
}
