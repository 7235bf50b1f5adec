import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { NativeCameraView } from "@/components/photos/NativeCameraView";
import type { CameraHandle } from "@/services/types";

jest.mock("@/services/photos", () => ({
  storePhoto: async ({ uri }: { uri: string }) => `stored/${uri}`,
}));

function renderCamera() {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<NativeCameraView facing="back" {...props} />);
  return props;
}

it("returns the stored copy of a captured picture", async () => {
  jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockResolvedValue({ uri: "a.jpg", width: 4000, height: 3000, format: "jpg" });
  const { ref } = renderCamera();

  expect(await ref.current?.takePhoto()).toBe("stored/a.jpg");
});

it.each([
  ["cameraReady", "onReady"],
  ["mountError", "onError"],
] as const)("forwards %s to %s", (eventName, callbackName) => {
  const props = renderCamera();

  fireEvent(screen.UNSAFE_getByType(CameraView), eventName);

  expect(props[callbackName]).toHaveBeenCalled();
});
