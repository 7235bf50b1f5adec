import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { buildPlaceMatch, QISSA_KHWANI } from "@tests/factories/places";
import { fillField, pressButton } from "@tests/support/interactions";
import { getCurrentRoute, openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

async function openHomeAddressSearch() {
  const { api, device } = arrangeSignedInUser();
  api.setResponse("GET /users/me/saved-places", { items: [] });
  api.setResponse("POST /users/me/saved-places", {});
  api.setResponse("GET /places/search", { items: [buildPlaceMatch()] });
  api.setResponse("GET /places/reverse", ({ query }) =>
    buildPlaceMatch({ label: `Near ${query.lat}`, lat: Number(query.lat), lng: Number(query.lng) }),
  );
  await renderApp(device);
  await openScreen("SavedPlaces");
  await pressButton("Add home");
  return { api, device };
}

async function chooseSearchResult() {
  await fillField("Search for a place", "qissa");
  await pressButton(/Qissa Khwani Bazaar/);
}

it("saves a searched place with its landmark", async () => {
  const { api } = await openHomeAddressSearch();
  await chooseSearchResult();
  await fillField("Landmark", "Green gate");

  await pressButton("Save");

  await waitFor(() => expect(getCurrentRoute()?.name).toBe("SavedPlaces"));
  expect(api.listRequests("POST /users/me/saved-places")).toMatchObject([
    { body: { kind: "home", place: { ...QISSA_KHWANI, note: "Green gate" } } },
  ]);
});

it("asks before discarding a typed landmark", async () => {
  await openHomeAddressSearch();
  await chooseSearchResult();
  await fillField("Landmark", "Green gate");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

it("returns the position under the map's pin", async () => {
  await openHomeAddressSearch();
  await pressButton("Choose on map");
  const map = await screen.findByTestId("map", { includeHiddenElements: true });
  await fireEventAsync(map, "centerChange", { lat: 34.02, lng: 71.58 });
  await screen.findByText("Near 34.02");

  await pressButton("Confirm");

  await waitFor(() =>
    expect(getCurrentRoute()?.params).toMatchObject({ place: { lat: 34.02, lng: 71.58 } }),
  );
});

it("offers a typed address when location is denied", async () => {
  const { device } = await openHomeAddressSearch();
  device.permissionStatuses.location = "blocked";

  await pressButton("Current location");

  expect(await screen.findByRole("button", { name: "Type an address" })).toBeVisible();
});

it("explains a position that the phone cannot find", async () => {
  const { device } = await openHomeAddressSearch();
  jest.mocked(device.services.location.getCurrentPosition).mockRejectedValue(new Error("timeout"));

  await pressButton("Current location");

  expect(await screen.findByText(/We could not find you/)).toBeVisible();
});
