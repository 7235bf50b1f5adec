import { act, screen } from "@testing-library/react-native";

import type { RideCreate } from "@/api/generated";
import { convertJobToActivity } from "@/lib/activity";
import { buildPlaceMatch, QISSA_KHWANI, SADDAR } from "@tests/factories/places";
import { buildRide, buildRideOption } from "@tests/factories/rides";
import { ApiFailure, type FakeApi } from "@tests/support/FakeApi";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

function arrangeRequest() {
  const { api, device } = arrangeSignedInUser();
  api.setResponse("GET /places/reverse", buildPlaceMatch(SADDAR));
  api.setResponse("POST /rides/estimate", {
    options: [buildRideOption(), buildRideOption({ vehicleType: "car", fareEstimate: 310 })],
  });
  api.setResponse("POST /rides", ({ body }) => buildRide(body as object));
  return { api, device };
}

async function openRequest(arrangement = arrangeRequest()) {
  await renderApp(arrangement.device);
  await openScreen("RideRequest", { dropoff: QISSA_KHWANI });
  return arrangement;
}

async function bookRide(buttonName: string | RegExp = /^Book \w+ · /) {
  await pressButton(buttonName);
  await screen.findByRole("heading", { name: "Finding your driver" });
}

it("books a saved destination in three taps from Home", async () => {
  const { api, device } = arrangeRequest();
  api.setResponse("GET /users/me/saved-places", {
    items: [{ id: "place-1", kind: "work", name: null, place: QISSA_KHWANI }],
  });
  await renderApp(device);

  await pressButton("Rides");
  await pressButton("Work");
  await bookRide();

  expect(api.listRequests("POST /rides")).toMatchObject([
    { body: { pickup: SADDAR, dropoff: QISSA_KHWANI } },
  ]);
});

it("books the chosen vehicle at the displayed fare", async () => {
  const { api } = await openRequest();
  await pressControl("radio", /Car/);

  await bookRide("Book car · Rs 310");

  expect(api.listRequests("POST /rides")).toMatchObject([
    { body: { vehicleType: "car", expectedFare: 310 } },
  ]);
});

it("sends the landmark with the pickup", async () => {
  const { api } = await openRequest();
  await pressButton("Landmark");
  await fillField("Landmark", "Green gate");
  await pressButton("Save");

  await bookRide();

  expect(api.listRequests("POST /rides")).toMatchObject([
    { body: { pickup: { note: "Green gate" } } },
  ]);
});

it("starts the next request with the vehicle and call consent of the last booking", async () => {
  await openRequest();
  await pressControl("radio", /Car/);
  await pressControl("switch", "Driver may call me");
  await bookRide();

  await openScreen("RideRequest", { dropoff: QISSA_KHWANI });

  expect(await screen.findByRole("radio", { name: /Car/ })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Driver may call me" })).toBeChecked();
});

describe("after a booking times out", () => {
  async function arrangeTimeout() {
    const { api } = await openRequest();
    api.setNetworkError("POST /rides", "ECONNABORTED");
    await pressButton(/Book bike/);
    await screen.findByText(/The network is too slow/);
    api.setResponse("POST /rides", buildRide());
    return api;
  }

  function listClientIds(api: FakeApi) {
    return api.listRequests("POST /rides").map(({ body }) => (body as RideCreate).clientId);
  }

  it("repeats the clientId for a retry", async () => {
    const api = await arrangeTimeout();

    await bookRide();

    const [firstId, secondId] = listClientIds(api);
    expect(secondId).toBe(firstId);
  });

  it("uses a new clientId for a changed booking", async () => {
    const api = await arrangeTimeout();
    await pressControl("radio", /Car/);

    await bookRide();

    const [firstId, secondId] = listClientIds(api);
    expect(secondId).not.toBe(firstId);
  });
});

it("offers the new fare after the server rejects the old one", async () => {
  const { api } = await openRequest();
  await screen.findByText("Book bike · Rs 140");
  api.setError("POST /rides", 409, { code: "fare_changed", message: "The fare is now Rs 160." });
  api.setResponse("POST /rides/estimate", { options: [buildRideOption({ fareEstimate: 160 })] });

  await pressButton(/Book bike/);

  expect(await screen.findByText("Book bike · Rs 160")).toBeVisible();
  expect(screen.getByText("The fare is now Rs 160.")).toBeVisible();
});

it("offers the active ride after the server rejects a second one", async () => {
  const { api } = await openRequest();
  api.setResponse("POST /rides", () => {
    api.setResponse("GET /activity/active", { items: [convertJobToActivity(buildRide())] });
    throw new ApiFailure(409, { code: "active_ride_exists", message: "You already have a ride." });
  });

  await pressButton(/Book bike/);

  expect(await screen.findByRole("button", { name: "Open my ride" })).toBeVisible();
});

it("disables booking with a reason while offline", async () => {
  const { device } = await openRequest();
  await screen.findByText("Book bike · Rs 140");

  await act(async () => device.setNetworkState({ isConnected: false }));

  expect(screen.getByText("You need a connection to book a ride.")).toBeVisible();
  expect(screen.getByRole("button", { name: /Book bike/ })).toBeDisabled();
});

it("shows the server's message if the trip cannot be priced", async () => {
  const arrangement = arrangeRequest();
  const error = { code: "trip_too_short", message: "Choose a place further away." };
  arrangement.api.setError("POST /rides/estimate", 422, error);

  await openRequest(arrangement);

  expect(await screen.findByText(error.message)).toBeVisible();
});

it("gives the reason for location before the system prompt", async () => {
  const arrangement = arrangeRequest();
  arrangement.device.permissionStatuses.location = "askable";

  const { device } = await openRequest(arrangement);

  expect(await screen.findByText("Use your location?")).toBeVisible();
  expect(device.services.permissions.requestPermission).not.toHaveBeenCalled();
});

it("takes a typed pickup when location is denied", async () => {
  const arrangement = arrangeRequest();
  arrangement.device.permissionStatuses.location = "blocked";
  arrangement.api.setResponse("GET /places/search", { items: [buildPlaceMatch(SADDAR)] });
  await openRequest(arrangement);

  await pressButton("Choose pickup");
  await fillField("Search for a place", "sadar");
  await pressButton(/Saddar/);

  expect(await screen.findByRole("button", { name: "Book bike · Rs 140" })).toBeEnabled();
});

it("suggests notifications after a booking", async () => {
  const { device } = await openRequest();
  device.permissionStatuses.notifications = "askable";

  await pressButton(/Book bike/);

  expect(await screen.findByText("Get notifications?")).toBeVisible();
});

it("shows the booking on Home without a socket event", async () => {
  const arrangement = arrangeRequest();
  arrangement.api.setResponse("GET /activity/active", { items: [] });
  await openRequest(arrangement);
  await bookRide();

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /Finding your driver/ })).toBeVisible();
});
