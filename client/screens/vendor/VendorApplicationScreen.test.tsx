import { screen } from "@testing-library/react-native";

import type { OwnRestaurantPublic } from "@/api/generated";
import { buildProfile, SERVICE_INFO } from "@tests/factories/accounts";
import { buildOwnRestaurant } from "@tests/factories/restaurants";
import { fillField, pressButton } from "@tests/support/interactions";
import { openScreen } from "@tests/support/renderApp";
import { renderVendorApp } from "@tests/support/vendorApp";

const PENDING = buildOwnRestaurant({ status: "pending", isOpen: false });
const REJECTED = buildOwnRestaurant({
  ...PENDING,
  status: "rejected",
  statusReason: "Wrong number",
});

async function openApplication(restaurant: OwnRestaurantPublic | null) {
  const app = await renderVendorApp({ mode: "customer", roles: ["customer"], restaurant });
  await openScreen("VendorApplication");
  return app;
}

it("does not send an application without a photo", async () => {
  const { api } = await openApplication(null);
  await pressButton("Get started");

  await pressButton("Send application");

  await screen.findByText("Add a photo of your food or your restaurant.");
  expect(api.listRequests("POST /restaurants/me")).toEqual([]);
});

it("shows the reason for a rejection", async () => {
  await openApplication(REJECTED);

  expect(await screen.findByText("Reason: Wrong number")).toBeVisible();
});

it("reapplies with the rejected application's other details", async () => {
  const { api } = await openApplication(REJECTED);
  api.setResponse("POST /restaurants/me", PENDING);
  await pressButton("Apply again");
  await fillField("Phone number", "0333 9876543");

  await pressButton("Send application");

  await screen.findByText("We are checking your application");
  expect(api.listRequests("POST /restaurants/me")).toMatchObject([
    { body: { phone: "0333 9876543", name: REJECTED.name, photoId: REJECTED.photoId } },
  ]);
});

it("opens the menu editor while the application is pending", async () => {
  await openApplication(PENDING);

  await pressButton("Build your menu");

  expect(await screen.findByText("Your menu is empty")).toBeVisible();
});

it("switches to vendor mode after an approval event", async () => {
  const { api, device } = await openApplication(PENDING);
  await screen.findByText("We are checking your application");
  api.setResponse("GET /users/me", buildProfile({ roles: ["customer", "vendor"] }));
  device.socket.receiveEvent("restaurant:update", { ...PENDING, status: "approved" });

  await pressButton("Switch to restaurant mode");

  expect(await screen.findByRole("switch", { name: "Open for orders" })).toBeVisible();
});

it("calls support about a suspension", async () => {
  const { device } = await openApplication({ ...REJECTED, status: "suspended" });

  await pressButton("Call support");

  expect(device.services.links.openDialer).toHaveBeenCalledWith(SERVICE_INFO.supportPhone);
});
