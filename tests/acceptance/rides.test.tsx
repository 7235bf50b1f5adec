import { screen } from "@testing-library/react-native";

import { QISSA_KHWANI } from "@tests/factories/places";
import { LOGIN_PHONES } from "@tests/support/devServer";
import { pressButton, pressControl } from "@tests/support/interactions";
import { openScreen } from "@tests/support/renderApp";
import { getOfferedRideId, setDriverOnline } from "@tests/support/rideActions";

import { renderAppAs, setUpServer } from "./support";

const server = setUpServer();

it("estimates Rs 130 for a bike ride of 3 km and 10 minutes", async () => {
  await renderAppAs(server, await server.createUser());

  await openScreen("RideRequest", {
    pickup: { label: "Saddar Bazaar", lat: 33.997, lng: 71.54 },
    dropoff: { label: "Garrison Park", lat: 34.02, lng: 71.545 },
  });

  expect(await screen.findByText("3 km · 10 min")).toBeVisible();
  expect(screen.getByRole("button", { name: "Book bike · Rs 130" })).toBeVisible();
});

it("shows the driver without a refresh when a nearby car driver accepts", async () => {
  const driver = await server.signIn(LOGIN_PHONES.carDriver);
  await setDriverOnline(driver);
  await renderAppAs(server, await server.createUser());
  await openScreen("RideRequest", { dropoff: QISSA_KHWANI });
  await pressControl("radio", /Car/);
  await pressButton(/Book car/);
  await screen.findByRole("heading", { name: "Finding your driver" });

  await driver.http.post(`/rides/${await getOfferedRideId(driver)}/accept`);

  expect(await screen.findByText("Imran is on the way")).toBeVisible();
});

it("shows no driver after 3 minutes without an online driver nearby", async () => {
  await renderAppAs(server, await server.createUser());
  await openScreen("RideRequest", { dropoff: QISSA_KHWANI });
  await pressButton(/Book bike/);
  await screen.findByRole("heading", { name: "Finding your driver" });

  await server.runTasks({ afterSeconds: 180 });

  expect(await screen.findByRole("heading", { name: "No driver found" })).toBeVisible();
});
