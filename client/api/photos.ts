import { AxiosError, isCancel } from "axios";
import type { ImageSource } from "expo-image";

import { getApiUrl, getAuthorizationHeader } from "@/api/client";
import {
  type BodyUploadPhoto,
  type PhotoPublic,
  type PhotoPurpose,
  uploadPhoto,
} from "@/api/generated";
import { REQUEST_TIMEOUT_MS } from "@/constants/network";
import type { PhotoService } from "@/services/types";

const PUBLIC_PHOTO_PREFIX = "/media/";
// Progress counts bytes handed to the system's send buffer, which drains slowly on 2G.
const UPLOAD_INACTIVITY_TIMEOUT_MS = 4 * REQUEST_TIMEOUT_MS;

export interface PhotoUpload {
  uri: string;
  purpose: PhotoPurpose;
  onProgress?: (fraction: number) => void;
}

/** Uploads a local photo. It times out on inactivity, since a slow upload can take minutes. */
export async function uploadLocalPhoto(
  photos: PhotoService,
  { uri, purpose, onProgress }: PhotoUpload,
): Promise<PhotoPublic> {
  const form = new FormData();
  form.append("purpose", purpose);
  await photos.appendToForm(form, "file", uri);

  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), UPLOAD_INACTIVITY_TIMEOUT_MS);
  try {
    const response = await uploadPhoto({
      // The generated serializer would turn React Native's file descriptor into JSON.
      body: { purpose } as BodyUploadPhoto,
      bodySerializer: () => form,
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(timer);
        timer = setTimeout(() => controller.abort(), UPLOAD_INACTIVITY_TIMEOUT_MS);
        onProgress?.(Math.min(progress, 1));
      },
    });
    return response.data;
  } catch (error) {
    throw isCancel(error) ? new AxiosError("upload made no progress", AxiosError.ETIMEDOUT) : error;
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves a photo URL from the API, or a local URI, to an image source. */
export function buildImageSource(photos: PhotoService, url: string): ImageSource {
  if (!url.startsWith("/")) return { uri: photos.resolveUri(url) };
  const uri = getApiUrl() + url;
  if (url.startsWith(PUBLIC_PHOTO_PREFIX)) return { uri };
  return { uri, headers: { Authorization: getAuthorizationHeader() } };
}
