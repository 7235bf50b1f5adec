import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";

import { resizeImage, type SourceImage } from "@/services/imageResizing";
import type { PhotoService } from "@/services/types";

// The system may empty the cache directory while a draft or a queued message needs its photo.
const photoDirectory = new Directory(Paths.document, "photos");

/** Replaces the temporary file of `source` with a resized, stored copy, and returns its URI. */
export async function storePhoto(source: SourceImage): Promise<string> {
  const { uri } = await resizeImage(source);
  const storedFile = getStoredFile(uri);
  photoDirectory.create({ idempotent: true });
  await new File(uri).move(storedFile);
  if (source.uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(source.uri));
  return storedFile.uri;
}

// Only the file name of a saved URI stays valid: iOS moves the app's container on an update.
function getStoredFile(uri: string): File {
  return new File(photoDirectory, Paths.basename(uri));
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function pickFromGallery(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  const uris: string[] = [];
  // One at a time: a decoded 12-megapixel photo takes 48 MB.
  for (const asset of assets ?? []) uris.push(await storePhoto(asset));
  return uris;
}

async function appendToForm(form: FormData, fieldName: string, uri: string): Promise<void> {
  const file = getStoredFile(uri);
  // The request would report a missing file as a network error, which callers retry.
  if (!file.exists) throw new Error(`photo ${file.uri} does not exist`);
  // React Native streams the file that this descriptor names; the DOM types lack the overload.
  form.append(fieldName, { uri: file.uri, name: file.name, type: "image/jpeg" } as unknown as Blob);
}

function deleteAllPhotos(): void {
  deleteIfExists(photoDirectory);
  // The image cache holds the user's chat and licence photos.
  void Image.clearDiskCache();
}

export const photos: PhotoService = {
  pickFromGallery,
  appendToForm,
  resolveUri: (uri) => getStoredFile(uri).uri,
  deletePhoto: (uri) => deleteIfExists(getStoredFile(uri)),
  deleteAllPhotos,
};
