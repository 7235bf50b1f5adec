import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

export interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

export async function resizeImage(
  { uri, width, height }: SourceImage,
  options: { base64?: boolean } = {},
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, ...options });
  } finally {
    // Otherwise the native bitmaps stay allocated until the next garbage collection.
    context.release();
    image.release();
  }
}
