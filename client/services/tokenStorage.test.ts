import * as SecureStore from "expo-secure-store";

import { tokenStorage } from "@/services/tokenStorage";

jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

beforeEach(() => tokenStorage.writeToken("token"));

it("reads the written token", async () => {
  expect(await tokenStorage.readToken()).toBe("token");
});

it("stores the token so that a locked phone can read it", () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), "token", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

it("deletes the token", async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it("treats an undecryptable token as absent", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("could not decrypt"));

  expect(await tokenStorage.readToken()).toBeNull();
});
