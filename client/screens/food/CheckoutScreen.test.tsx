import { act, fireEvent, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";

import type { OrderCreate } from "@/api/generated";
import { addCartItem } from "@/stores/cart";
import { buildOrder } from "@tests/factories/orders";
import { buildPlaceMatch, SADDAR } from "@tests/factories/places";
import { buildRestaurant } from "@tests/factories/restaurants";
import type { FakeApi } from "@tests/support/FakeApi";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { arrangeFoodCustomer, fillCart, KABAB, NAAN, setMenu } from "@tests/support/foodApi";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";

let api: FakeApi;
let device: FakeDevice;

beforeEach(() => {
  ({ api, device } = arrangeFoodCustomer());
});

async function openCheckout() {
  await renderApp(device);
  await openScreen("Checkout");
}

function findSubmitButton() {
  return screen.findByRole("button", { name: /^Place order/, disabled: false });
}

async function placeOrder() {
  await pressButton(/^Place order/);
  await screen.findByText("Waiting for the restaurant");
}

async function placeOrderWithTimeout() {
  api.setNetworkError("POST /orders", AxiosError.ECONNABORTED);
  await pressButton(/^Place order/);
  await screen.findByText(/^We could not confirm your order/);
  api.setResponse("POST /orders", buildOrder());
}

function listOrderBodies() {
  return api.listRequests("POST /orders").map((request) => request.body as OrderCreate);
}

describe("address", () => {
  beforeEach(() => addCartItem(buildRestaurant(), KABAB));

  it("defaults to the saved home", async () => {
    const home = { id: "home", kind: "home", name: null, place: { ...SADDAR, note: "Green gate" } };
    api.setResponse("GET /users/me/saved-places", { items: [home] });
    await openCheckout();

    await placeOrder();

    expect(listOrderBodies()).toMatchObject([{ address: home.place }]);
  });

  it("can be a searched place with a landmark", async () => {
    api.setResponse("GET /places/search", { items: [buildPlaceMatch()] });
    await openCheckout();
    await pressButton("Add delivery address");
    await fillField("Search for a place", "qissa");
    await pressButton(/Qissa Khwani/);
    await pressButton(/Landmark/);
    await fillField("Landmark", "Blue door");
    await pressButton("Save");

    await placeOrder();

    expect(listOrderBodies()).toMatchObject([
      { address: { label: "Qissa Khwani Bazaar", note: "Blue door" } },
    ]);
  });
});

describe("notices", () => {
  beforeEach(() => fillCart());

  it.each(["restaurant_closed", "out_of_range", "below_minimum"] as const)(
    "blocks the order with the server's message for %s",
    async (code) => {
      setMenu(api, [KABAB], { problem: { code, message: `Message of ${code}` } });

      await openCheckout();

      expect(await screen.findByText(`Message of ${code}`)).toBeVisible();
      expect(screen.getByRole("button", { name: /^Place order/ })).toBeDisabled();
    },
  );

  it("blocks the order while offline", async () => {
    await openCheckout();
    await findSubmitButton();

    device.setNetworkState({ isConnected: false });

    expect(await screen.findByText(/^You need a connection to order/)).toBeVisible();
    expect(screen.getByRole("button", { name: /^Place order/ })).toBeDisabled();
  });

  it("names the sold-out item when its removal empties the cart", async () => {
    setMenu(api, [NAAN]);

    await openCheckout();

    await screen.findByText("Your cart is empty");
    expect(screen.getByText(/^Chapli kabab just sold out/)).toBeVisible();
  });

  it("states a changed delivery fee", async () => {
    setMenu(api, [KABAB], { deliveryFee: 150 });

    await openCheckout();

    expect(await screen.findByText(/now costs Rs 150. It was Rs 100/)).toBeVisible();
  });

  it("asks to confirm total 800 when a price rises from 300 to 350 before ordering", async () => {
    await openCheckout();
    await findSubmitButton();
    setMenu(api, [{ ...KABAB, price: 350 }]);
    api.setError("POST /orders", 409, { code: "total_changed", message: "Prices have changed." });

    await pressButton("Place order · Rs 700");

    expect(await screen.findByText("Chapli kabab now costs Rs 350. It was Rs 300.")).toBeVisible();
    expect(await findSubmitButton()).toHaveTextContent("Place order · Rs 800");
  });
});

describe("ordering", () => {
  beforeEach(async () => {
    fillCart();
    await openCheckout();
  });

  it("sends the lines, the quoted total, the note and the call preference", async () => {
    await pressButton(/Note/);
    await pressButton("Less spicy, please");
    await pressButton("Save");
    await pressControl("switch", /may call me/);

    await placeOrder();

    expect(listOrderBodies()).toMatchObject([
      {
        lines: [{ itemId: KABAB.id, qty: 2 }],
        expectedTotal: 700,
        note: "Less spicy, please",
        driverMayCall: true,
      },
    ]);
  });

  it("empties the cart", async () => {
    await placeOrder();

    await openScreen("Checkout");
    expect(await screen.findByText("Your cart is empty")).toBeVisible();
  });

  it("shows the server's message for an error that no quote explains", async () => {
    api.setError("POST /orders", 409, { code: "deletion_pending", message: "Deletion pending" });

    await pressButton(/^Place order/);

    expect(await screen.findByText("Deletion pending")).toBeOnTheScreen();
  });

  it("suggests notifications afterwards", async () => {
    device.permissionStatuses.notifications = "askable";

    await pressButton(/^Place order/);

    expect(await screen.findByText(/^We will tell you when your food/)).toBeVisible();
  });

  it("uses one clientId when Place order is tapped twice", async () => {
    const button = await findSubmitButton();

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText("Waiting for the restaurant");
    expect(new Set(listOrderBodies().map((body) => body.clientId)).size).toBe(1);
  });

  it("repeats the clientId after a timeout and a restart", async () => {
    await placeOrderWithTimeout();
    await restartApp(device);
    await openScreen("Checkout");

    await placeOrder();

    const [firstBody, secondBody] = listOrderBodies();
    expect(secondBody).toEqual(firstBody);
  });

  it("keeps an edited cart if the attempt that timed out had created an order", async () => {
    await placeOrderWithTimeout();
    await pressButton("Add Chapli kabab");

    await placeOrder();

    await pressButton("Back");
    expect(await findSubmitButton()).toHaveTextContent("Place order · Rs 1,000");
  });
});
