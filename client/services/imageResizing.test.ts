import { resizeImage } from "@/services/imageResizing";

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [4000, 3000, [{ width: 1600 }]],
  [3000, 4000, [{ height: 1600 }]],
  [1600, 900, []],
])("resizes a %i×%i image with %j", async (width, height, expected) => {
  await resizeImage({ uri: "file:///photo.heic", width, height });

  expect(mockContext.resize.mock.calls.flat()).toEqual(expected);
});

it("releases the native bitmap", async () => {
  await resizeImage({ uri: "file:///photo.heic", width: 800, height: 600 });

  expect(mockImage.release).toHaveBeenCalled();
});
