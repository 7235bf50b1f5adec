import { screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { AppState } from "react-native";

import { useBrowseLocationStore } from "@/stores/browseLocation";
import { resetUserStores } from "@/stores/persistence";
import { buildNotification } from "@tests/factories/accounts";
import { buildPlaceMatch, QISSA_KHWANI } from "@tests/factories/places";
import type { FakeApi } from "@tests/support/FakeApi";
import { fillField, pressButton } from "@tests/support/interactions";
import {
  getCurrentRoute,
  openScreen,
  renderApp,
  restartApp,
  waitForStoredQuery,
} from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

async function renderHome(overrides?: Parameters<typeof arrangeSignedInUser>[0]) {
  const arrangement = arrangeSignedInUser(overrides);
  await renderApp(arrangement.device);
  return arrangement;
}

describe("a revoked session", () => {
  async function renderRevokedSession() {
    const { api, device, profile } = arrangeSignedInUser();
    useBrowseLocationStore.setState({ place: QISSA_KHWANI, chosenAt: Date.now() });
    api.setError("GET /users/me", 401, { code: "unauthorized", message: "Please sign in again." });
    await renderApp(device);
    api.setResponse("GET /users/me", profile);
    return { api, profile };
  }

  async function signIn(api: FakeApi, phone: string) {
    api.setResponse("POST /auth/code", { phone, resendAfterSeconds: 60 });
    api.setResponse("POST /auth/verify", { token: "new-token", isNew: false });
    await fillField("Mobile number", phone);
    await pressButton("Send code");
    await fillField("6-digit code", "123456");
    await screen.findByText("Where to?");
  }

  it("returns to sign-in", async () => {
    await renderRevokedSession();

    expect(await screen.findByLabelText("Mobile number")).toBeVisible();
  });

  it("keeps stored data for the same user", async () => {
    const { api, profile } = await renderRevokedSession();

    await signIn(api, profile.phone);

    expect(screen.getByText(QISSA_KHWANI.label)).toBeVisible();
  });

  it("erases stored data before another user sees it", async () => {
    const { api } = await renderRevokedSession();

    await signIn(api, "+923459999999");

    expect(screen.queryByText(QISSA_KHWANI.label)).toBeNull();
  });
});

it("ignores a token that an earlier install left in the keychain", async () => {
  const { device } = arrangeSignedInUser();
  await resetUserStores();

  await renderApp(device);

  expect(await screen.findByLabelText("Mobile number")).toBeVisible();
});

describe("connection", () => {
  it("shows the offline banner when the phone loses its network", async () => {
    const { device } = await renderHome();

    device.setNetworkState({ isConnected: false });

    expect(await screen.findByText("No connection")).toBeVisible();
  });

  it("shows the offline banner when only the server is unreachable", async () => {
    const { api, device } = await renderHome();
    api.setNetworkError("GET /health");

    device.socket.disconnect();

    expect(await screen.findByText("No connection")).toBeVisible();
  });

  it("reconnects the socket as soon as the network returns", async () => {
    const { device } = await renderHome();
    device.setNetworkState({ isConnected: false });
    device.socket.disconnect();

    device.setNetworkState({ isConnected: true });

    expect(device.socket.connected).toBe(true);
  });

  it("opens Home after a restart without a network", async () => {
    const { device } = await renderHome();
    await waitForStoredQuery("Ayesha");
    device.setNetworkState({ isConnected: false });

    await restartApp(device);

    expect(await screen.findByText("Salaam, Ayesha")).toBeVisible();
  });

  it("loads a list on Retry after a timeout", async () => {
    const { api } = await renderHome();
    api.setNetworkError("GET /notifications", AxiosError.ECONNABORTED);
    await pressButton("Notifications");
    await screen.findByText("The network is too slow. Please try again.");
    api.setResponse("GET /notifications", { items: [buildNotification()] });

    await pressButton("Retry");

    expect(await screen.findByText("Welcome back")).toBeVisible();
  });
});

describe("notifications", () => {
  afterEach(() => void (AppState.currentState = "active"));

  it("counts a new notification on the bell", async () => {
    const { device } = await renderHome();

    device.socket.receiveEvent("notification:new", buildNotification());

    expect(await screen.findByRole("button", { name: "Notifications (1)" })).toBeVisible();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    "in the background, with notifications enabled %s, shows %i through the system",
    async (notificationsEnabled, expectedCount) => {
      const { device } = await renderHome({ notificationsEnabled });
      AppState.currentState = "background";

      device.socket.receiveEvent("notification:new", buildNotification());

      expect(device.services.notifications.showNotification).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("opens the screen of a tapped notification", async () => {
    const { device } = await renderHome();

    device.tapNotification({ target: "settings", targetId: null });

    await waitFor(() => expect(getCurrentRoute()?.name).toBe("Settings"));
  });

  it("marks the list read when it is opened", async () => {
    const { api } = await renderHome();
    api.setResponse("GET /notifications", { items: [buildNotification()] });

    await pressButton("Notifications");

    await waitFor(() => expect(api.listRequests("POST /notifications/read")).toHaveLength(1));
  });

  it("registers the phone's push token", async () => {
    const { api, device } = arrangeSignedInUser();
    device.services.notifications.getPushToken = async () => "push-token";

    await renderApp(device);

    await waitFor(() =>
      expect(api.listRequests("PUT /notifications/push-token")).toMatchObject([
        { body: { token: "push-token" } },
      ]),
    );
  });
});

it("offers to reopen the app after a screen crashes", async () => {
  const { api, device, profile } = arrangeSignedInUser();
  await renderApp(device);
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  api.setResponse("GET /users/me", { ...profile, name: null });
  device.socket.receiveEvent("notification:new", buildNotification());
  await screen.findByText("Something went wrong");
  consoleError.mockRestore();
  api.setResponse("GET /users/me", profile);

  await pressButton("Open Rawan again");

  expect(await screen.findByText("Salaam, Ayesha")).toBeVisible();
});

it("locates Home after another screen has obtained the location permission", async () => {
  const { api, device } = arrangeSignedInUser();
  api.setResponse("GET /places/reverse", buildPlaceMatch({ locality: "Old City" }));
  device.permissionStatuses.location = "askable";
  await renderApp(device);
  await openScreen("Settings");
  device.permissionStatuses.location = "granted";

  await pressButton("Back");

  expect(await screen.findByText("Old City")).toBeVisible();
});
