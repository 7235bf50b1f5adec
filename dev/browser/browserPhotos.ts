import { resizeImage } from "@/services/imageResizing";
import type { PhotoService } from "@/services/types";
import { launchImageLibraryAsync } from "expo-image-picker";

/** Holds each photo in a data URI, which survives a reload and leaves no file to delete. */
export const browserPhotos: PhotoService = {
  pickFromGallery: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
    const images = await Promise.all(
      (assets ?? []).slice(0, maxCount).map((asset) => resizeImage(asset, { base64: true })),
    );
    return images.map((image) => `data:image/jpeg;base64,${image.base64}`);
  },
  appendToForm: async (form, fieldName, uri) => {
    form.append(fieldName, await (await fetch(uri)).blob(), "photo.jpg");
  },
  resolveUri: (uri) => uri,
  deletePhoto: () => undefined,
  deleteAllPhotos: () => undefined,
};
