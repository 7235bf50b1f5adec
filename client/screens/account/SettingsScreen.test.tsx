import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

async function openSettings(arrangement = arrangeSignedInUser()) {
  await renderApp(arrangement.device);
  await openScreen("Settings");
  return arrangement;
}

async function chooseUrdu() {
  await pressButton(/Language/);
  await pressButton("اردو");
  await screen.findByRole("heading", { name: "سیٹنگز" });
}

it("mirrors the layout without leaving the screen when Urdu is chosen", async () => {
  await openSettings();

  await chooseUrdu();

  expect(screen.root).toHaveStyle({ direction: "rtl" });
});

it("saves the chosen language to the account", async () => {
  const { api } = await openSettings();

  await chooseUrdu();

  await waitFor(() =>
    expect(api.listRequests("PATCH /users/me")).toMatchObject([{ body: { locale: "ur" } }]),
  );
});

it("keeps the chosen language after a restart", async () => {
  const { device } = await openSettings();
  await chooseUrdu();

  await restartApp(device);

  expect(await screen.findByText("کہاں جانا ہے؟")).toBeVisible();
});

it("gives the reason for notifications before the system prompt", async () => {
  const arrangement = arrangeSignedInUser();
  arrangement.device.permissionStatuses.notifications = "askable";
  const { device } = await openSettings(arrangement);

  await pressControl("switch", "Notifications");

  expect(await screen.findByText("Get notifications?")).toBeVisible();
  expect(device.services.permissions.requestPermission).not.toHaveBeenCalled();
});

it("signs out while the server is unreachable", async () => {
  const { api, device } = await openSettings();
  api.setNetworkError("DELETE /auth/session");

  await pressButton("Sign out");
  await pressButton("Sign out");

  expect(await screen.findByLabelText("Mobile number")).toBeVisible();
  expect(device.token).toBeNull();
});
