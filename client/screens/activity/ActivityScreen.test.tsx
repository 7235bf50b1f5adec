import { act, screen } from "@testing-library/react-native";

import type { OrderPublic, RidePublic } from "@/api/generated";
import { convertJobToActivity } from "@/lib/activity";
import { buildOrder } from "@tests/factories/orders";
import { QISSA_KHWANI, SADDAR } from "@tests/factories/places";
import { buildAcceptedRide, buildCompletedRide } from "@tests/factories/rides";
import { pressButton, pressControl } from "@tests/support/interactions";
import { getCurrentRoute, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

type Job = RidePublic | OrderPublic;

function buildPage(jobs: Job[]) {
  return { items: jobs.map(convertJobToActivity) };
}

async function openActivity(jobs: Job[] = []) {
  const { api, device } = arrangeSignedInUser();
  api.setResponse("GET /activity/active", buildPage(jobs.filter((job) => !job.endedAt)));
  api.setResponse("GET /activity", buildPage(jobs.filter((job) => job.endedAt)));
  await renderApp(device);
  await pressControl("tab", "Activity");
  await screen.findByText(/Your finished rides|Completed/);
  return { api, device };
}

it("updates an active order from its socket event", async () => {
  const { device } = await openActivity([buildOrder()]);

  await act(async () =>
    device.socket.receiveEvent("order:update", buildOrder({ version: 3, status: "preparing" })),
  );

  expect(await screen.findByText("Your order is being prepared")).toBeVisible();
});

it("omits a job in which the user is not the customer", async () => {
  const { device } = await openActivity();

  await act(async () => {
    device.socket.receiveEvent("ride:update", buildAcceptedRide({ customerId: "user-2" }));
    device.socket.receiveEvent("order:update", buildOrder());
  });

  await screen.findByText("Waiting for the restaurant");
  expect(screen.queryByText("Your driver is on the way")).toBeNull();
});

it("moves a ride into the history when it ends", async () => {
  const { api, device } = await openActivity([buildAcceptedRide()]);
  api.setResponse("GET /activity", buildPage([buildCompletedRide()]));

  await act(async () => device.socket.receiveEvent("ride:update", buildCompletedRide()));

  expect(await screen.findByText("Completed")).toBeVisible();
  expect(screen.queryByText("Happening now")).toBeNull();
});

it("requests the same trip from a receipt's Book again", async () => {
  const { api } = await openActivity([buildCompletedRide()]);
  api.setResponse("GET /rides/ride-1", buildCompletedRide());
  await pressButton(/Bike ride/);

  await pressButton("Book again");

  expect(getCurrentRoute()).toMatchObject({
    name: "RideRequest",
    params: { pickup: SADDAR, dropoff: QISSA_KHWANI, vehicleType: "bike" },
  });
});
