import { screen } from "@testing-library/react-native";

import type { DriverProfilePublic } from "@/api/generated";
import { buildDriverProfile } from "@tests/factories/drivers";
import { arrangeDriver } from "@tests/support/driverApp";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const APPLICATION_ROUTE = "PUT /drivers/me/application";
const REJECTED_PROFILE = buildDriverProfile({ status: "rejected", statusReason: "Blurred photo" });

async function openApplication(profile: DriverProfilePublic | null) {
  const { api, device } = arrangeSignedInUser();
  api.setResponse("GET /drivers/me", { profile });
  api.setResponse("POST /photos", REJECTED_PROFILE.licencePhoto);
  api.setResponse(APPLICATION_ROUTE, buildDriverProfile({ status: "pending" }));
  await renderApp(device);
  await openScreen("DriverApplication");
  return api;
}

it("submits a new application", async () => {
  const api = await openApplication(null);
  await pressButton("Start application");
  await pressControl("radio", "Car");
  await fillField("Make and model", "Suzuki Alto");
  await fillField("Colour", "White");
  await fillField("Number plate", "LEA 1234");
  await fillField("CNIC number", "1730112345671");
  await pressButton("Add licence photo");
  await pressButton("Choose from gallery");

  await pressButton("Send for approval");

  await screen.findByText("We are checking your details");
  expect(api.listRequests(APPLICATION_ROUTE)[0]?.body).toEqual({
    vehicleType: "car",
    vehicleModel: "Suzuki Alto",
    vehicleColor: "White",
    plate: "LEA 1234",
    cnic: "1730112345671",
    licencePhotoId: "photo-1",
  });
});

it("requires a licence photo", async () => {
  await openApplication(null);
  await pressButton("Start application");

  await pressButton("Send for approval");

  expect(await screen.findByText("Add a photo of your licence.")).toBeVisible();
});

it("shows the reason for a rejection", async () => {
  await openApplication(REJECTED_PROFILE);

  expect(await screen.findByText("Reason: Blurred photo")).toBeVisible();
});

it("fills in the earlier details when the driver applies again", async () => {
  await openApplication(REJECTED_PROFILE);

  await pressButton("Apply again");

  expect(await screen.findByLabelText("Number plate")).toHaveDisplayValue("BC 4821");
});

it("switches an approved driver to driver mode", async () => {
  await renderApp(arrangeDriver({ mode: "customer", online: false }).device);
  await openScreen("DriverApplication");

  await pressButton("Start driving");

  expect(await screen.findByRole("button", { name: "Go online" })).toBeVisible();
});

it("sets the driver offline before a change of vehicle", async () => {
  const { assignment, device } = arrangeDriver();
  await renderApp(device);
  await openScreen("DriverApplication");

  await pressButton("Change vehicle");
  await pressButton("Continue");

  await screen.findByLabelText("CNIC number");
  expect(assignment.online).toBe(false);
});
