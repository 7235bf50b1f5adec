import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import type { LocationBatchCreate } from "@/api/generated";
import { SADDAR } from "@tests/factories/places";
import { buildAcceptedRide, buildCompletedRide } from "@tests/factories/rides";
import { arrangeDriver, arrangeDriverOnRide } from "@tests/support/driverApp";
import type { FakeApi } from "@tests/support/FakeApi";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const LOCATIONS_ROUTE = "POST /drivers/me/locations";

afterEach(() => void (AppState.currentState = "active"));

async function renderTrackedDriver<Driver extends { device: FakeDevice }>(driver: Driver) {
  await renderApp(driver.device);
  await waitFor(() => expect(driver.device.services.location.startTracking).toHaveBeenCalled());
  return driver;
}

function getTrackingOptions(device: FakeDevice) {
  return jest.mocked(device.services.location.startTracking).mock.lastCall?.[0];
}

async function reportSamples(device: FakeDevice, timestamps: number[]) {
  const samples = timestamps.map((timestamp) => ({ ...SADDAR, accuracyMeters: 5, timestamp }));
  await act(async () => getTrackingOptions(device)?.onSamples(samples));
}

async function queueSamples(
  { api, device }: { api: FakeApi; device: FakeDevice },
  timestamps: number[],
) {
  device.socket.connected = false;
  api.setNetworkError(LOCATIONS_ROUTE);
  await reportSamples(device, timestamps);
  api.setResponse(LOCATIONS_ROUTE, {});
  api.requests = [];
}

function listPostedTimestamps(api: FakeApi) {
  return api
    .listRequests(LOCATIONS_ROUTE)
    .map(({ body }) =>
      (body as LocationBatchCreate).samples.map((sample) => Date.parse(sample.recordedAt)),
    );
}

describe("tracking", () => {
  it.each([
    [30_000, "when idle", () => arrangeDriver()],
    [5000, "on a job", () => arrangeDriverOnRide()],
  ])("samples every %d ms %s", async (expectedIntervalMs, _state, arrange) => {
    const { device } = await renderTrackedDriver(arrange());

    expect(getTrackingOptions(device)?.intervalMs).toBe(expectedIntervalMs);
  });

  it("stops when the driver goes offline", async () => {
    const { device } = await renderTrackedDriver(arrangeDriver());

    await pressControl("switch", "Online");

    await waitFor(() => expect(device.services.location.stopTracking).toHaveBeenCalled());
  });

  it("stops when the driver signs out", async () => {
    const { device } = await renderTrackedDriver(arrangeDriver());
    await openScreen("Settings");

    await pressButton("Sign out");
    await pressButton("Sign out");

    await waitFor(() => expect(device.services.location.stopTracking).toHaveBeenCalled());
  });

  it("starts once a missing permission is granted from the notice", async () => {
    const { device } = arrangeDriver();
    device.permissionStatuses.location = "askable";
    await renderApp(device);

    await pressButton("Try again");
    await pressButton("Continue");

    await waitFor(() => expect(device.services.location.startTracking).toHaveBeenCalled());
  });

  it("makes no driver request for a customer", async () => {
    const { api, device } = arrangeSignedInUser();

    await renderApp(device);

    expect(api.requests.filter(({ route }) => route.includes("/drivers/me"))).toEqual([]);
  });
});

describe("the sample queue", () => {
  it("uses the socket in the foreground", async () => {
    const { device } = await renderTrackedDriver(arrangeDriverOnRide());

    await reportSamples(device, [0]);

    expect(device.socket.emitWithAck).toHaveBeenCalledWith("driver:location", {
      samples: [
        { lat: SADDAR.lat, lng: SADDAR.lng, accuracyM: 5, recordedAt: "1970-01-01T00:00:00.000Z" },
      ],
      sentAt: expect.any(String),
    });
  });

  it("uses HTTP in the background", async () => {
    const { api, device } = await renderTrackedDriver(arrangeDriverOnRide());
    AppState.currentState = "background";

    await reportSamples(device, [1]);

    expect(listPostedTimestamps(api)).toEqual([[1]]);
  });

  it("sends a job's samples in order after a restart", async () => {
    const driver = await renderTrackedDriver(arrangeDriverOnRide());
    await queueSamples(driver, [1, 2]);
    await restartApp(driver.device);
    await screen.findByText("Go to the pickup");
    driver.device.socket.connected = false;

    await reportSamples(driver.device, [3]);

    expect(listPostedTimestamps(driver.api)).toEqual([[1, 2, 3]]);
  });

  it("keeps only the newest sample when idle", async () => {
    const driver = await renderTrackedDriver(arrangeDriver());
    await queueSamples(driver, [1, 2]);

    await reportSamples(driver.device, [3]);

    expect(listPostedTimestamps(driver.api)).toEqual([[3]]);
  });

  it("sends at most 200 samples in a batch", async () => {
    const driver = await renderTrackedDriver(arrangeDriverOnRide());
    await queueSamples(driver, [...Array(250).keys()]);

    await reportSamples(driver.device, [250]);

    expect(listPostedTimestamps(driver.api).map((batch) => batch.length)).toEqual([200, 51]);
  });

  it.each([
    ["keeps", "internal_error", [1, 2]],
    ["discards", "validation_failed", [2]],
  ])("%s a sample that is acknowledged with %s", async (_result, code, expectedTimestamps) => {
    const { api, device } = await renderTrackedDriver(arrangeDriverOnRide());
    device.socket.emitWithAck.mockResolvedValue({ code, message: code });
    await reportSamples(device, [1]);
    device.socket.connected = false;

    await reportSamples(device, [2]);

    expect(listPostedTimestamps(api)).toEqual([expectedTimestamps]);
  });

  it("is sent before a ride is completed", async () => {
    const ride = buildAcceptedRide({ status: "in_progress" });
    const driver = await renderTrackedDriver(arrangeDriverOnRide(ride));
    driver.api.setResponse("POST /rides/ride-1/complete", () =>
      driver.setRide(buildCompletedRide()),
    );
    await queueSamples(driver, [1]);

    await pressButton("Complete ride");
    await pressButton("Yes, finish");

    await screen.findByText("Cash to collect");
    const routes = driver.api.requests.map(({ route }) => route);
    expect(routes.filter((route) => route.startsWith("POST"))).toEqual([
      LOCATIONS_ROUTE,
      "POST /rides/ride-1/complete",
    ]);
  });
});

it("makes at most 3 HTTP requests a minute during a job", async () => {
  const minuteCount = 3;
  jest.useFakeTimers();
  const { api, device } = await renderTrackedDriver(arrangeDriverOnRide());
  await screen.findByText("Go to the pickup");
  api.requests = [];

  for (let elapsedMs = 0; elapsedMs < minuteCount * 60_000; elapsedMs += 5000) {
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await reportSamples(device, [Date.now()]);
  }

  expect(api.requests.length / minuteCount).toBeLessThanOrEqual(3);
});
