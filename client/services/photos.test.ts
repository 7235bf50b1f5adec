import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { launchImageLibraryAsync } from "expo-image-picker";

import { resizeImage, type SourceImage } from "@/services/imageResizing";
import { photos, storePhoto } from "@/services/photos";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-image-picker");
jest.mock("@/services/imageResizing", () => ({ resizeImage: jest.fn() }));

const NativeFormData = jest.requireActual("react-native/Libraries/Network/FormData").default;

function createImage(name: string, directory = Paths.cache): SourceImage {
  const file = new File(directory, name);
  file.create({ overwrite: true });
  return { uri: file.uri, width: 4000, height: 3000 };
}

beforeEach(() => {
  photos.deleteAllPhotos();
  jest
    .mocked(resizeImage)
    .mockImplementation(async ({ uri }) => createImage(`resized-${Paths.basename(uri)}`));
});

it("stores resized gallery photos in the document directory, in order", async () => {
  const assets = [createImage("a.jpg"), createImage("b.jpg")];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await photos.pickFromGallery(2)).toEqual([
    `${Paths.document.uri}photos/resized-a.jpg`,
    `${Paths.document.uri}photos/resized-b.jpg`,
  ]);
});

it("returns no photos when the picker is cancelled", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickFromGallery(1)).toEqual([]);
});

it.each([
  ["deletes a source inside", Paths.cache, false],
  ["keeps a source outside", Paths.document, true],
])("%s the cache directory", async (_, directory, expected) => {
  const source = createImage("a.jpg", directory);

  await storePhoto(source);

  expect(new File(source.uri).exists).toBe(expected);
});

it("uploads a photo whose URI names a previous app container", async () => {
  const uri = await storePhoto(createImage("a.jpg"));
  const form = new NativeFormData();

  await photos.appendToForm(form, "file", "file:///previous/photos/resized-a.jpg");

  expect(form.getParts()).toMatchObject([
    {
      uri,
      headers: {
        "content-disposition": 'form-data; name="file"; filename="resized-a.jpg"',
        "content-type": "image/jpeg",
      },
    },
  ]);
});

it("rejects the upload of a missing photo", async () => {
  const result = photos.appendToForm(new NativeFormData(), "file", "file:///missing.jpg");

  await expect(result).rejects.toThrow("missing.jpg does not exist");
});

it("empties the image cache with the photos", () => {
  jest.mocked(Image.clearDiskCache).mockClear();

  photos.deleteAllPhotos();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it.each(["deletePhoto", "deleteAllPhotos"] as const)("%s removes the file", async (method) => {
  const uri = await storePhoto(createImage("a.jpg"));

  photos[method](uri);

  expect(new File(uri).exists).toBe(false);
});

it("ignores the deletion of a missing photo", () => {
  expect(() => photos.deletePhoto("file:///missing.jpg")).not.toThrow();
});
