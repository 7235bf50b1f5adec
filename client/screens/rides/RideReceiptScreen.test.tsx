import { screen } from "@testing-library/react-native";

import { SERVICE_INFO } from "@tests/factories/accounts";
import { buildCompletedRide, buildDriverCard, buildRideOption } from "@tests/factories/rides";
import { pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

async function openReceipt(ride = buildCompletedRide()) {
  const { api, device } = arrangeSignedInUser();
  api.setResponse("GET /rides/ride-1", ride);
  api.setResponse("GET /blocks", { items: [] });
  await renderApp(device);
  await openScreen("RideReceipt", { rideId: ride.id });
  await screen.findByText("Book again");
  return { api, device };
}

it("rates a ride whose rating was skipped", async () => {
  const { api } = await openReceipt();
  api.setResponse("POST /rides/ride-1/rate", ({ body }) =>
    buildCompletedRide({ version: 6, ...(body as object) }),
  );
  await pressControl("radio", "3 stars");

  await pressButton("Send rating");

  expect(await screen.findByRole("img", { name: "3 stars" })).toBeVisible();
});

it("opens a request with the same vehicle from Book again", async () => {
  const { api } = await openReceipt(buildCompletedRide({ vehicleType: "car" }));
  api.setResponse("POST /rides/estimate", { options: [buildRideOption({ vehicleType: "car" })] });

  await pressButton("Book again");

  expect(await screen.findByRole("button", { name: /^Book car/ })).toBeEnabled();
});

it("dials support", async () => {
  const { device } = await openReceipt();

  await pressButton(/Call support/);

  expect(device.services.links.openDialer).toHaveBeenCalledWith(SERVICE_INFO.supportPhone);
});

it("reports the driver", async () => {
  const { api } = await openReceipt();
  api.setResponse("POST /reports", {});
  await pressButton(/Report the driver/);
  await pressButton("Harassment");

  await pressButton("Send report");

  await screen.findByText(/We will look at your report/);
  expect(api.listRequests("POST /reports")).toMatchObject([
    { body: { target: { type: "user", id: "driver-1" } } },
  ]);
});

it("offers Unblock after the driver is blocked", async () => {
  const { api } = await openReceipt();
  api.setResponse("PUT /blocks/driver-1", () =>
    api.setResponse("GET /blocks", { items: [buildDriverCard()] }),
  );
  await pressButton(/Block the driver/);

  await pressButton("Block");

  expect(await screen.findByRole("button", { name: /Unblock/ })).toBeVisible();
});

it("offers no report or block for a deleted driver", async () => {
  await openReceipt(buildCompletedRide({ driver: buildDriverCard({ name: "" }) }));

  expect(screen.queryByRole("button", { name: /the driver/ })).toBeNull();
});
