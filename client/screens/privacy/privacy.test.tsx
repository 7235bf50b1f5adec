import { screen } from "@testing-library/react-native";

import type { DeletionStatusPublic } from "@/api/generated";
import { SERVICE_INFO } from "@tests/factories/accounts";
import { pressButton } from "@tests/support/interactions";
import { openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const DELETION_PATH = "/users/me/deletion-request";
const NO_REQUEST: DeletionStatusPublic = { request: null, completionPeriodDays: 30 };
const PENDING_REQUEST: DeletionStatusPublic = {
  ...NO_REQUEST,
  request: { requestedAt: "2030-03-01T11:00:00Z", dueAt: "2030-03-31T11:00:00Z" },
};

async function openDataDeletion(status: DeletionStatusPublic) {
  const { api, device } = arrangeSignedInUser();
  api.setResponse(`GET ${DELETION_PATH}`, status);
  await renderApp(device);
  await openScreen("DataDeletion");
  return api;
}

async function requestDeletion() {
  await pressButton("Request deletion");
  await pressButton("Yes, delete my data");
}

it("shows the due date after a deletion request", async () => {
  const api = await openDataDeletion(NO_REQUEST);
  api.setResponse(`PUT ${DELETION_PATH}`, PENDING_REQUEST);

  await requestDeletion();

  expect(await screen.findByText(/will be deleted by 31 March/)).toBeVisible();
});

it("shows why the server rejected a deletion request", async () => {
  const api = await openDataDeletion(NO_REQUEST);
  const message = "You have a ride or order in progress.";
  api.setError(`PUT ${DELETION_PATH}`, 409, { code: "deletion_active_job", message });

  await requestDeletion();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("offers a new request after a withdrawal", async () => {
  const api = await openDataDeletion(PENDING_REQUEST);
  api.setResponse(`DELETE ${DELETION_PATH}`, NO_REQUEST);

  await pressButton("Withdraw my request");

  expect(await screen.findByRole("button", { name: "Request deletion" })).toBeVisible();
});

it("dials the operator's support number from About", async () => {
  const { device } = arrangeSignedInUser();
  await renderApp(device);
  await openScreen("About");

  await pressButton(/Call support/);

  expect(device.services.links.openDialer).toHaveBeenCalledWith(SERVICE_INFO.supportPhone);
});
