import { screen, waitFor } from "@testing-library/react-native";

import { buildMenuItem } from "@tests/factories/restaurants";
import type { FakeApi } from "@tests/support/FakeApi";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { getCurrentRoute } from "@tests/support/renderApp";
import { renderVendorApp } from "@tests/support/vendorApp";

const KABAB = buildMenuItem();
const NAAN = buildMenuItem({ id: "item-2", category: "Bread", name: "Naan", price: 30 });
const TIKKA = buildMenuItem({ id: "item-3", name: "Namkeen tikka", price: 1400 });
const CREATE_ROUTE = "POST /restaurants/me/menu";
const UPDATE_TIKKA_ROUTE = "PUT /restaurants/me/menu/item-3";
const AVAILABILITY_ROUTE = "PUT /restaurants/me/menu/item-1/availability";

async function openMenu(menu = [KABAB, NAAN]) {
  const app = await renderVendorApp({ menu });
  await pressControl("tab", "Menu");
  await screen.findByText("Chapli kabab");
  return app;
}

async function submitNewItem(price = "Rs 1,400") {
  await pressButton("Add item");
  await fillField("Name", TIKKA.name);
  await fillField("Price", price);
  await pressButton("Grill");
  await pressButton("Save");
}

function waitForMenuRoute() {
  return waitFor(() => expect(getCurrentRoute()?.name).toBe("MenuEditor"));
}

it("filters the menu by the search text", async () => {
  await openMenu();

  await fillField("Search your menu", "NAAN");

  expect(await screen.findByText("Naan")).toBeOnTheScreen();
  expect(screen.queryByText("Chapli kabab")).toBeNull();
});

it("marks an item sold out before the server responds", async () => {
  const { api } = await openMenu();
  api.setResponse(AVAILABILITY_ROUTE, () => new Promise(() => {}));

  await pressControl("switch", "Chapli kabab is available");

  expect(await screen.findByText("Rs 300 · Sold out")).toBeOnTheScreen();
});

it("rolls availability back when the request fails", async () => {
  const { api } = await openMenu();
  const error = { code: "rate_limited", message: "Try again later." };
  api.setError(AVAILABILITY_ROUTE, 429, error);
  api.setError("GET /restaurants/me/menu", 429, error);

  await pressControl("switch", "Chapli kabab is available");

  await screen.findByText(error.message);
  await waitFor(() =>
    expect(screen.getByRole("switch", { name: "Chapli kabab is available" })).toBeChecked(),
  );
});

it("lists a new item after saving it", async () => {
  const { api } = await openMenu();
  api.setResponse(CREATE_ROUTE, TIKKA);

  await submitNewItem();

  expect(await screen.findByText("Namkeen tikka")).toBeOnTheScreen();
});

it("sends the price as typed, with the chosen category", async () => {
  const { api } = await openMenu();
  api.setResponse(CREATE_ROUTE, TIKKA);

  await submitNewItem("۱۴۰۰");

  await waitForMenuRoute();
  expect(api.listRequests(CREATE_ROUTE)).toMatchObject([
    { body: { price: "۱۴۰۰", category: "Grill" } },
  ]);
});

it("keeps the typed price when the server rejects it", async () => {
  const { api } = await openMenu();
  const message = "Enter one price.";
  api.setError(CREATE_ROUTE, 422, {
    code: "validation_error",
    message: "",
    fieldErrors: { price: message },
  });

  await submitNewItem("300-400");

  await screen.findByText(message);
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("300-400");
});

describe("after a new item's save timed out", () => {
  let api: FakeApi;

  beforeEach(async () => {
    ({ api } = await openMenu());
    api.setNetworkError(CREATE_ROUTE, "ETIMEDOUT");
    await submitNewItem();
    await screen.findByText(/too slow/);
    api.setResponse(CREATE_ROUTE, TIKKA);
    api.setResponse(UPDATE_TIKKA_ROUTE, TIKKA);
  });

  it("repeats the clientId", async () => {
    await pressButton("Save");

    await waitForMenuRoute();
    const [firstRequest, secondRequest] = api.listRequests(CREATE_ROUTE);
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it("saves an edit made before the retry", async () => {
    await fillField("Price", "1500");

    await pressButton("Save");

    await waitForMenuRoute();
    expect(api.listRequests(UPDATE_TIKKA_ROUTE)).toMatchObject([{ body: { price: "1500" } }]);
  });
});

it("keeps a sold-out item unavailable when it is edited", async () => {
  const { api } = await openMenu([{ ...KABAB, available: false }]);
  api.setResponse("PUT /restaurants/me/menu/item-1", KABAB);
  await pressButton(/Chapli kabab/);
  await fillField("Price", "350");

  await pressButton("Save");

  await waitForMenuRoute();
  expect(api.listRequests("PUT /restaurants/me/menu/item-1")).toMatchObject([
    { body: { price: "350", available: false } },
  ]);
});

it("deletes an item with unsaved edits without a discard prompt", async () => {
  const { api } = await openMenu();
  api.setResponse("DELETE /restaurants/me/menu/item-1", {});
  await pressButton(/Chapli kabab/);
  await fillField("Price", "350");

  await pressButton("Delete item");
  await pressButton("Delete");

  await waitForMenuRoute();
  expect(screen.queryByText("Chapli kabab")).toBeNull();
});

it("renames a category", async () => {
  const { api } = await openMenu();
  api.setResponse("POST /restaurants/me/menu/rename-category", {
    items: [{ ...KABAB, category: "Barbecue" }, NAAN],
  });

  await pressButton("Rename Grill");
  await fillField("Category name", "Barbecue");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Barbecue" })).toBeOnTheScreen();
});
