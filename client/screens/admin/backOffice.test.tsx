import { screen, waitFor } from "@testing-library/react-native";

import {
  buildAdminDriver,
  buildAdminRide,
  buildAdminUser,
  buildOverdueDeletionRequest,
  buildOverview,
  CONTACT,
} from "@tests/factories/admin";
import { BIKE_FARE_RULE, buildFareBreakdown } from "@tests/factories/rides";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { getCurrentRoute, openScreen, renderApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const DRIVER_PATH = `/admin/drivers/${CONTACT.id}`;
const COMPLETION_ROUTE = `POST /admin/deletion-requests/${CONTACT.id}/complete`;

async function renderBackOffice(overview = buildOverview()) {
  const arrangement = arrangeSignedInUser({ mode: "admin" });
  arrangement.api.setResponse("GET /admin/overview", overview);
  await renderApp(arrangement.device);
  await screen.findByText("Needs you");
  return arrangement;
}

it("opens the live jobs from the overdue notice", async () => {
  await renderBackOffice(buildOverview({ overdueJobCount: 2 }));

  await pressButton("See all");

  expect(getCurrentRoute()?.name).toBe("LiveJobs");
});

it("calls a party of a ride", async () => {
  const { api, device } = await renderBackOffice();
  api.setResponse("GET /admin/rides/ride-1", buildAdminRide());
  await openScreen("AdminRide", { rideId: "ride-1" });

  await pressButton("Call Junaid Orakzai");

  expect(device.services.links.openDialer).toHaveBeenCalledWith(CONTACT.phone);
});

describe("a driver application", () => {
  async function openApplication() {
    const { api } = await renderBackOffice();
    api.setResponse(`GET ${DRIVER_PATH}`, buildAdminDriver());
    await openScreen("AdminDriver", { driverId: CONTACT.id });
    await screen.findByText(/17301-1234567-1/);
    return api;
  }

  it("is rejected with the chosen reason", async () => {
    const api = await openApplication();
    api.setResponse(`POST ${DRIVER_PATH}/reject`, {});

    await pressButton("Reject");
    await pressButton("Licence has expired");
    await pressButton("Reject");

    await screen.findByText("Driver rejected");
    expect(api.listRequests(`POST ${DRIVER_PATH}/reject`)).toMatchObject([
      { body: { reason: "Licence has expired" } },
    ]);
  });

  it("shows another admin's earlier decision when the approval fails", async () => {
    const api = await openApplication();
    api.setError(`POST ${DRIVER_PATH}/approve`, 409, { code: "invalid_transition", message: "No" });
    api.setResponse(
      `GET ${DRIVER_PATH}`,
      buildAdminDriver({ status: "rejected", statusReason: "Expired" }),
    );

    await pressButton("Approve");
    await pressButton("Approve");

    expect(await screen.findByText("Rejected · Expired")).toBeVisible();
  });
});

describe("the fare form", () => {
  it("shows the server's price for unsaved rates", async () => {
    const { api } = await renderBackOffice();
    api.setResponse("POST /admin/fare-rules/bike/examples", ({ body }) => ({
      items: [buildFareBreakdown({ total: Number((body as { baseFare: string }).baseFare) })],
    }));
    await openScreen("FareRuleForm", { rule: BIKE_FARE_RULE });

    await fillField("Base fare", "770");

    expect(await screen.findByText("Rs 770")).toBeVisible();
  });

  it("shows the server's field error", async () => {
    const { api } = await renderBackOffice();
    const fieldErrors = { minimumFare: "Use a multiple of 10." };
    api.setError("PUT /admin/fare-rules/bike", 422, {
      code: "validation",
      message: "",
      fieldErrors,
    });
    await openScreen("FareRuleForm", { rule: BIKE_FARE_RULE });
    await fillField("Minimum fare", "85");

    await pressButton("Save");

    expect(await screen.findByRole("alert", { name: "Use a multiple of 10." })).toBeVisible();
  });

  it("returns to a list that has the saved rates", async () => {
    const { api } = await renderBackOffice();
    let rule = BIKE_FARE_RULE;
    api.setResponse("GET /fare-rules", () => ({ items: [rule] }));
    api.setResponse("PUT /admin/fare-rules/bike", () => (rule = { ...rule, baseFare: 770 }));
    await pressButton(/Fare rules/);
    await pressButton(/Base fare/);
    await fillField("Base fare", "770");

    await pressButton("Save");

    expect(await screen.findByText("Rs 770")).toBeVisible();
  });
});

describe("people", () => {
  it("sends the search text as typed", async () => {
    const { api } = await renderBackOffice();
    api.setResponse("GET /admin/users", ({ query }) => ({
      items: query.q === "+92 301" ? [CONTACT] : [],
    }));
    await pressControl("tab", "People");

    await fillField("Name or phone number", "+92 301");

    expect(await screen.findByText("Junaid Orakzai")).toBeVisible();
  });

  it("offers no suspension of the admin's own account", async () => {
    const { api, profile } = await renderBackOffice();
    api.setResponse(`GET /admin/users/${profile.id}`, buildAdminUser({ id: profile.id }));

    await openScreen("AdminUser", { userId: profile.id });

    await screen.findByText("Rides booked");
    expect(screen.queryByRole("button", { name: "Suspend account" })).toBeNull();
  });
});

describe("a deletion request", () => {
  async function openDeletionRequests() {
    const { api } = await renderBackOffice();
    let items = [buildOverdueDeletionRequest()];
    api.setResponse("GET /admin/deletion-requests", () => ({ items }));
    api.setResponse(COMPLETION_ROUTE, () => (items = []));
    await pressButton(/Deletion requests/);
    return api;
  }

  it("is marked overdue once its due date has passed", async () => {
    await openDeletionRequests();

    expect(await screen.findByText("Overdue")).toBeOnTheScreen();
  });

  it("is removed from the list when it is completed", async () => {
    await openDeletionRequests();

    await pressButton("Delete their data");
    await pressButton("Delete their data");

    expect(await screen.findByText("No deletion requests")).toBeVisible();
  });

  it("is not completed without the confirmation", async () => {
    const api = await openDeletionRequests();

    await pressButton("Delete their data");
    await pressButton("Not now");

    await waitFor(() => expect(screen.queryByText("Not now")).toBeNull());
    expect(api.listRequests(COMPLETION_ROUTE)).toEqual([]);
  });
});
