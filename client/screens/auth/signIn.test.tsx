import { screen, waitFor } from "@testing-library/react-native";

import { usePreferencesStore } from "@/stores/preferences";
import { buildProfile } from "@tests/factories/accounts";
import { FakeDevice } from "@tests/support/FakeDevice";
import { fillField, pressButton } from "@tests/support/interactions";
import { renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser, createFakeApi } from "@tests/support/signedInApp";

const PHONE = "+923001234567";
const PHOTO = { id: "photo-1", url: "/media/full.webp", thumbnailUrl: "/media/thumbnail.webp" };

async function renderPhoneScreen({ resendAfterSeconds = 60 } = {}) {
  const api = createFakeApi(buildProfile());
  api.setResponse("POST /auth/code", { phone: PHONE, resendAfterSeconds });
  usePreferencesStore.setState({ hasChosenLocale: true });
  await renderApp(new FakeDevice());
  await fillField("Mobile number", "0300 1234567");
  return api;
}

describe("phone", () => {
  it("shows the server's error and keeps the typed number", async () => {
    const api = await renderPhoneScreen();
    const fieldErrors = { phone: "Enter a Pakistani mobile number." };
    api.setError("POST /auth/code", 422, { code: "validation_failed", message: "", fieldErrors });

    await pressButton("Send code");

    expect(await screen.findByText(fieldErrors.phone)).toBeVisible();
    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("0300 1234567");
  });

  it("returns to the pending code without requesting another", async () => {
    const api = await renderPhoneScreen();
    await pressButton("Send code");
    await pressButton("Change number");

    await pressButton("Send code");

    await screen.findByText("Enter the code");
    expect(api.listRequests("POST /auth/code")).toHaveLength(1);
  });
});

describe("code", () => {
  it("submits a pasted code in Arabic-Indic digits", async () => {
    const api = await renderPhoneScreen();
    await pressButton("Send code");

    await fillField("6-digit code", "\u200F١٢٣ ٤٥٦");

    await waitFor(() =>
      expect(api.listRequests("POST /auth/verify")).toMatchObject([
        { body: { phone: PHONE, code: "123456" } },
      ]),
    );
  });

  it("keeps the code when the network fails", async () => {
    const api = await renderPhoneScreen();
    api.setNetworkError("POST /auth/verify");
    await pressButton("Send code");

    await fillField("6-digit code", "123456");

    await screen.findByText(/We cannot reach Rawan/);
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("123456");
  });

  it("counts down before it offers a new code", async () => {
    await renderPhoneScreen();

    await pressButton("Send code");

    expect(await screen.findByText(/New code in \d+ s/)).toBeVisible();
    expect(screen.queryByText("Send a new code")).toBeNull();
  });

  it("requests a new code after the countdown", async () => {
    const api = await renderPhoneScreen({ resendAfterSeconds: 0 });
    await pressButton("Send code");

    await pressButton("Send a new code");

    await waitFor(() => expect(api.listRequests("POST /auth/code")).toHaveLength(2));
  });
});

describe("profile setup", () => {
  async function renderProfileSetup() {
    const { api, device } = arrangeSignedInUser({ name: "" });
    api.setResponse("POST /photos", PHOTO);
    await renderApp(device);
    await fillField("Your name", "Zarmina Gul");
    return api;
  }

  it("opens Home once a name is saved", async () => {
    await renderProfileSetup();

    await pressButton("Continue");

    expect(await screen.findByText("Salaam, Zarmina")).toBeVisible();
  });

  it("saves a photo from the camera with the name", async () => {
    const api = await renderProfileSetup();
    await pressButton("Add photo");
    await pressButton("Take a photo");
    await pressButton("Take the photo");
    await screen.findByText("Remove photo");

    await pressButton("Continue");

    await waitFor(() =>
      expect(api.listRequests("PATCH /users/me")).toMatchObject([
        { body: { name: "Zarmina Gul", photoId: PHOTO.id } },
      ]),
    );
  });

  it("uploads a failed photo again on Retry", async () => {
    const api = await renderProfileSetup();
    api.setNetworkError("POST /photos");
    await pressButton("Add photo");
    await pressButton("Choose from gallery");

    await pressButton("Retry");

    await waitFor(() => expect(api.listRequests("POST /photos")).toHaveLength(2));
  });
});
