import { act, screen } from "@testing-library/react-native";

import type { DriverLocationPublic, RidePublic } from "@/api/generated";
import * as appTextModule from "@/components/ui/AppText";
import { convertJobToActivity } from "@/lib/activity";
import type { MapMarker } from "@/services/types";
import {
  buildAcceptedRide,
  buildCompletedRide,
  buildDriverLocation,
  buildFareBreakdown,
  buildRide,
} from "@tests/factories/rides";
import { pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const PAST_TIME = "2026-03-01T08:00:00Z";
const CANCELLED = { version: 9, status: "cancelled", endedAt: PAST_TIME } as const;

const textRenders = jest.spyOn(appTextModule, "AppText");

async function openTracking(ride = buildAcceptedRide()) {
  const { api, device } = arrangeSignedInUser();
  api.setResponse("GET /rides/ride-1", ride);
  api.setResponse("GET /activity/active", {
    items: ride.endedAt ? [] : [convertJobToActivity(ride)],
  });
  await renderApp(device);
  await openScreen("RideTracking", { rideId: ride.id });
  await advanceTime(1000);

  const receiveRide = (update: RidePublic) =>
    act(async () => device.socket.receiveEvent("ride:update", update));
  const receiveLocation = (overrides: Partial<DriverLocationPublic> = {}) =>
    act(async () => device.socket.receiveEvent("driver:location", buildDriverLocation(overrides)));
  return { api, device, receiveRide, receiveLocation };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function getDriverMarker() {
  const markers: MapMarker[] = screen.getByTestId("map", { hidden: true }).props.markers;
  return markers.find((marker) => marker.id === "driver");
}

beforeEach(() => void jest.useFakeTimers());

describe("live updates", () => {
  it("moves the marker with a location event", async () => {
    const { receiveLocation } = await openTracking();

    await receiveLocation({ lat: 34.001 });

    expect(getDriverMarker()?.position.lat).toBe(34.001);
  });

  it("re-renders no text but the arrival time for a location event", async () => {
    const { receiveLocation } = await openTracking();
    textRenders.mockClear();

    await receiveLocation({ etaMin: 4 });

    expect(textRenders.mock.calls.map(([props]) => props.children)).toEqual([4, "min"]);
  });

  it("ignores a location older than the displayed one", async () => {
    const { receiveLocation } = await openTracking();

    await receiveLocation({ etaMin: 9, sampledAt: PAST_TIME });

    expect(screen.getByLabelText("Arrives in 6 minutes")).toBeVisible();
  });

  it("ignores a ride event with an older version", async () => {
    const { receiveRide } = await openTracking(buildAcceptedRide({ version: 2 }));

    await receiveRide(buildRide({ version: 1 }));
    await advanceTime(1000);

    expect(screen.getByText("Imran is on the way")).toBeVisible();
  });

  it("makes at most 3 HTTP requests a minute", async () => {
    const { api, receiveLocation, receiveRide } = await openTracking();
    api.requests = [];

    await receiveRide(buildAcceptedRide({ version: 3, status: "arriving" }));
    await receiveRide(buildAcceptedRide({ version: 4, status: "in_progress" }));
    for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 5000) {
      await advanceTime(5000);
      await receiveLocation();
    }

    expect(api.requests.length).toBeLessThanOrEqual(3);
  });

  it("states the age of a position after a minute without samples", async () => {
    await openTracking();

    await advanceTime(65_000);

    expect(screen.getByText("Location last updated 1 minute ago")).toBeVisible();
  });

  it("resumes the search with its elapsed time after a restart", async () => {
    const searchExpiresAt = new Date(Date.now() + 120_000).toISOString();
    const { device } = await openTracking(buildRide({ searchExpiresAt }));

    await restartApp(device);
    await pressButton(/Finding your driver/);

    expect(await screen.findByRole("timer")).toHaveTextContent(/^1:\d\d$/);
  });

  it("states the no-show deadline while the driver is at the pickup", async () => {
    await openTracking(buildAcceptedRide({ status: "arriving", noShowAt: "2027-01-08T19:42:00" }));

    expect(screen.getByText("Your driver will wait until 7:42 pm.")).toBeVisible();
  });

  it("explains a new search after the driver leaves", async () => {
    const { receiveRide } = await openTracking();

    await receiveRide(buildRide({ version: 3 }));

    expect(await screen.findByText("Finding another driver")).toBeVisible();
  });

  it("replaces the map with the stops on 2G", async () => {
    const { device } = await openTracking();

    await act(async () => device.setNetworkState({ is2g: true }));

    expect(screen.queryByTestId("map", { hidden: true })).toBeNull();
    expect(screen.getByText("Qissa Khwani Bazaar")).toBeVisible();
  });
});

describe("safety", () => {
  it("shares the destination, driver and plate", async () => {
    const { device } = await openTracking();

    await pressButton("Share");

    expect(device.services.links.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Qissa Khwani Bazaar.*Imran Khattak.*BC 4821/s),
    );
  });

  it.each([
    ["Police 15", "15"],
    ["Rescue 1122", "1122"],
  ])("dials %s", async (label, expectedPhone) => {
    const { device } = await openTracking();
    await pressButton("Safety");

    await pressButton(new RegExp(label));

    expect(device.services.links.openDialer).toHaveBeenCalledWith(expectedPhone);
  });
});

describe("ending without a fare", () => {
  it("cancels after a confirmation", async () => {
    const { api } = await openTracking();
    api.setResponse(
      "POST /rides/ride-1/cancel",
      buildRide({ ...CANCELLED, cancelledBy: "customer" }),
    );
    await pressButton("Cancel ride");

    await pressButton("Yes, cancel");

    expect(await screen.findByText("You cancelled this ride")).toBeVisible();
  });

  it("offers no cancellation after pickup", async () => {
    await openTracking(buildAcceptedRide({ status: "in_progress" }));

    expect(screen.queryByRole("button", { name: /(Cancel|Close) ride/ })).toBeNull();
  });

  it("closes an overdue ride", async () => {
    const ride = buildAcceptedRide({ status: "in_progress", overdueAt: PAST_TIME });
    const { api } = await openTracking(ride);
    const closedRide = { ...ride, ...CANCELLED, cancelCause: "overdue" };
    api.setResponse("POST /rides/ride-1/close-overdue", closedRide);
    await pressButton("Close ride");

    await pressButton("Close ride");

    expect(await screen.findByText("You closed this overdue ride")).toBeVisible();
  });

  it.each([
    [{ cancelledBy: "driver", cancelCause: "no_show" }, /could not find you/],
    [{ cancelledBy: "driver", cancelReason: "Puncture" }, /Reason: Puncture/],
    [{ cancelledBy: "admin" }, /Rawan support cancelled/],
  ] as const)("explains the cancellation %j", async (cause, expectedText) => {
    await openTracking(buildRide({ ...CANCELLED, ...cause }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("starts a new search from Try again", async () => {
    const { api } = await openTracking(buildRide({ status: "no_driver", endedAt: PAST_TIME }));
    api.setResponse("POST /rides", buildRide({ id: "ride-2" }));

    await pressButton("Try again · Rs 140");

    expect(await screen.findByRole("heading", { name: "Finding your driver" })).toBeVisible();
  });
});

describe("completion", () => {
  it("gives the reason for a changed fare", async () => {
    const fareRecalculation = buildFareBreakdown({ distanceKm: 5, total: 170 });

    await openTracking(buildCompletedRide({ finalFare: 170, fareRecalculation }));

    expect(screen.getByText(/5 km instead of 3.4 km, so the fare changed/)).toBeVisible();
  });

  it("deducts the amount above twice the estimate", async () => {
    const fareRecalculation = buildFareBreakdown({ distanceKm: 14, total: 350 });

    await openTracking(buildCompletedRide({ finalFare: 280, fareRecalculation }));

    expect(screen.getByText("− Rs 70")).toBeVisible();
  });

  it("sends the rating and returns to Home", async () => {
    const { api } = await openTracking(buildCompletedRide());
    api.setResponse("POST /rides/ride-1/rate", buildCompletedRide({ version: 6, rating: 4 }));
    await pressControl("radio", "4 stars");

    await pressButton("Send rating");

    expect(await screen.findByText("Where to?")).toBeVisible();
    expect(api.listRequests("POST /rides/ride-1/rate")).toMatchObject([{ body: { rating: 4 } }]);
  });
});
