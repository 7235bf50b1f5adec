import { act, screen } from "@testing-library/react-native";

import { SADDAR } from "@tests/factories/places";
import { buildOwnRestaurant } from "@tests/factories/restaurants";
import { buildDriverCard } from "@tests/factories/rides";
import { buildEndedVendorOrder, buildVendorOrder } from "@tests/factories/vendors";
import { pressButton, pressControl } from "@tests/support/interactions";
import { openBoardStage, renderVendorApp } from "@tests/support/vendorApp";

const EXPIRED_ERROR = { code: "order_expired", message: "Time ran out." };

async function rejectOrder() {
  await pressButton("Reject");
  await pressButton("Too busy");
  await pressButton("Reject order");
}

beforeEach(() => void jest.useFakeTimers());

describe("actions", () => {
  it("opens the restaurant", async () => {
    const { api } = await renderVendorApp({ restaurant: buildOwnRestaurant({ isOpen: false }) });
    api.setResponse("PUT /restaurants/me/open", buildOwnRestaurant());

    await pressControl("switch", "Open for orders");

    await screen.findByText("Waiting for orders");
    expect(api.listRequests("PUT /restaurants/me/open")).toMatchObject([
      { body: { isOpen: true } },
    ]);
  });

  it("suggests notifications when the restaurant opens", async () => {
    const restaurant = buildOwnRestaurant({ isOpen: false });
    const { api, device } = await renderVendorApp({ restaurant });
    api.setResponse("PUT /restaurants/me/open", buildOwnRestaurant());
    device.permissionStatuses.notifications = "askable";

    await pressButton("Open now");

    expect(await screen.findByText(/^We tell you about new orders/)).toBeOnTheScreen();
  });

  it("accepts with 20 minutes of preparation by default", async () => {
    const { api } = await openBoardStage("New");
    api.setResponse("POST /orders/order-1/accept", buildVendorOrder({ status: "accepted" }));

    await pressButton("Accept");
    await pressButton("Accept order");

    await screen.findByRole("button", { name: "Start preparing" });
    expect(api.listRequests("POST /orders/order-1/accept")).toMatchObject([
      { body: { preparationMin: 20 } },
    ]);
  });

  it("accepts with the chosen preparation time", async () => {
    const { api } = await openBoardStage("New");
    api.setResponse("POST /orders/order-1/accept", buildVendorOrder({ status: "accepted" }));

    await pressButton("Accept");
    await pressButton("45 min");
    await pressButton("Accept order");

    await screen.findByRole("button", { name: "Start preparing" });
    expect(api.listRequests("POST /orders/order-1/accept")).toMatchObject([
      { body: { preparationMin: 45 } },
    ]);
  });

  it("refetches the board when an acceptance fails", async () => {
    const { api } = await openBoardStage("New");
    api.setError("POST /orders/order-1/accept", 409, EXPIRED_ERROR);
    api.setResponse("GET /orders/board", { items: [] });

    await pressButton("Accept");
    await pressButton("Accept order");

    expect(await screen.findByText("Waiting for orders")).toBeVisible();
  });

  it("rejects with a reason", async () => {
    const { api } = await openBoardStage("New");
    api.setResponse("POST /orders/order-1/reject", buildEndedVendorOrder({ status: "rejected" }));

    await rejectOrder();

    await screen.findByText("Waiting for orders");
    expect(api.listRequests("POST /orders/order-1/reject")).toMatchObject([
      { body: { reason: "Too busy" } },
    ]);
  });

  it("refetches the board when a rejection fails", async () => {
    const { api } = await openBoardStage("New");
    api.setError("POST /orders/order-1/reject", 409, EXPIRED_ERROR);
    api.setResponse("GET /orders/board", { items: [] });

    await rejectOrder();

    expect(
      await screen.findByText("Waiting for orders", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("cancels an accepted order with a reason", async () => {
    const { api } = await openBoardStage("Cooking", { status: "preparing" });
    api.setResponse("POST /orders/order-1/cancel", buildEndedVendorOrder({ status: "cancelled" }));

    await pressButton("Cancel order");
    await pressButton("An item is sold out");
    await pressButton("Cancel order");

    await screen.findByText("Waiting for orders");
    expect(api.listRequests("POST /orders/order-1/cancel")).toMatchObject([
      { body: { reason: "An item is sold out" } },
    ]);
  });

  it("marks an order ready without starting preparation", async () => {
    const { api } = await openBoardStage("Cooking", { status: "accepted" });
    api.setResponse("POST /orders/order-1/ready", buildVendorOrder({ status: "ready" }));

    await pressButton("Ready");

    expect(await screen.findByRole("tab", { name: "Ready 1" })).toBeSelected();
  });

  it("disables Accept while offline", async () => {
    const { device } = await openBoardStage("New");

    await act(async () => device.setNetworkState({ isConnected: false }));

    expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
  });
});

describe("delivery", () => {
  it("calls the courier", async () => {
    const courier = buildDriverCard();
    const { device } = await openBoardStage("Ready", { status: "ready", courier });

    await pressButton("Call the rider");

    expect(device.services.links.openDialer).toHaveBeenCalledWith(courier.phone);
  });

  it("does not offer self-delivery once a courier is assigned", async () => {
    await openBoardStage("Ready", { status: "ready", courier: buildDriverCard() });

    expect(screen.queryByRole("button", { name: "Deliver it yourself" })).toBeNull();
  });

  it("shows the total to collect after the vendor takes over the delivery", async () => {
    const { api } = await openBoardStage("Ready", { status: "ready" });
    api.setResponse(
      "POST /orders/order-1/self-deliver",
      buildVendorOrder({ status: "ready", isVendorDelivery: true, vendorAmount: 700 }),
    );

    await pressButton("Deliver it yourself");
    await pressButton("I will deliver it");

    await screen.findByText("Cash to collect");
    expect(screen.getByText("Rs 700")).toBeVisible();
  });

  it("opens directions to the delivery address", async () => {
    const { device } = await openBoardStage("Ready", { status: "ready", isVendorDelivery: true });

    await pressButton("Navigate");

    expect(device.services.links.openDirections).toHaveBeenCalledWith(SADDAR);
  });

  it("removes the order once the vendor has collected the cash", async () => {
    const { api } = await openBoardStage("Ready", { status: "on_the_way", isVendorDelivery: true });
    api.setResponse("POST /orders/order-1/deliver", buildEndedVendorOrder());

    await pressButton("Mark delivered");
    await pressButton("Cash collected");

    expect(await screen.findByText("Waiting for orders")).toBeVisible();
  });
});
