import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { invalidateTags } from "@/api/queryClient";
import { signOut, startSession } from "@/api/session";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "@/lib/cart";
import { addCartItem, setCartQuantity } from "@/stores/cart";
import { buildMenuItem, buildRestaurant, buildRestaurantCard } from "@tests/factories/restaurants";
import type { FakeApi } from "@tests/support/FakeApi";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { arrangeFoodCustomer, fillCart, KABAB, setMenu } from "@tests/support/foodApi";
import { fillField, pressButton } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp, waitForStoredQuery } from "@tests/support/renderApp";

const mockRecordRender = jest.fn();

function mockWithProfiler(name: string) {
  const { Profiler } = jest.requireActual("react");
  const Component: ComponentType = jest.requireActual(`@/components/food/${name}`)[name];
  return {
    [name]: (props: object) => (
      <Profiler id={name} onRender={() => mockRecordRender(name)}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

jest.mock("@/components/food/MenuItemRow", () => mockWithProfiler("MenuItemRow"));
jest.mock("@/components/food/MenuHeader", () => mockWithProfiler("MenuHeader"));
jest.mock("@/components/food/CartBar", () => mockWithProfiler("CartBar"));

const LARGE_MENU = Array.from({ length: 300 }, (_, index) =>
  buildMenuItem({
    id: `dish-${index}`,
    name: `Dish ${index}`,
    category: `Category ${Math.floor(index / 10)}`,
  }),
);
const OTHER_RESTAURANT = buildRestaurant({ id: "restaurant-2", name: "Mandi Karahi" });
const OTHER_ITEM = buildMenuItem({ id: "karahi", price: 950 });

let api: FakeApi;
let device: FakeDevice;

beforeEach(() => {
  ({ api, device } = arrangeFoodCustomer());
});

async function openRestaurants() {
  await renderApp(device);
  await openScreen("Restaurants");
}

async function openMenu() {
  await renderApp(device);
  await openScreen("Menu", { restaurantId: "restaurant-1" });
  await screen.findByRole("heading", { name: "Dera Kabab House" });
}

describe("restaurants", () => {
  it("suggests on Home only the restaurants that are open and in range", async () => {
    api.setResponse("GET /restaurants", {
      items: [
        buildRestaurantCard({ name: "Open Grill" }),
        buildRestaurantCard({ id: "closed", name: "Closed Grill", isOpen: false }),
        buildRestaurantCard({ id: "distant", name: "Distant Grill", isInRange: false }),
      ],
    });

    await renderApp(device);

    expect(await screen.findByText(/Grill$/)).toHaveTextContent("Open Grill");
  });

  it("requests the chosen sort order and filter", async () => {
    await openRestaurants();

    await pressButton("Lowest fee");
    await pressButton("Open now");

    await waitFor(() =>
      expect(api.listRequests("GET /restaurants").at(-1)?.query).toMatchObject({
        sort: "lowest_fee",
        openOnly: "true",
      }),
    );
  });

  it("shows the empty state when there is no restaurant", async () => {
    api.setResponse("GET /restaurants", { items: [] });

    await openRestaurants();

    expect(await screen.findByText("No restaurants here yet")).toBeVisible();
  });

  it("shows the no-results state when a search matches nothing", async () => {
    api.setResponse("GET /restaurants", { items: [] });
    await openRestaurants();

    await fillField("Search restaurants or dishes", "sushi");

    expect(await screen.findByText("Nothing found")).toBeVisible();
  });

  it("keeps the list and an opened menu browsable after an offline restart", async () => {
    await openMenu();
    await waitForStoredQuery(KABAB.name);
    device.setNetworkState({ isConnected: false });
    await restartApp(device);

    await pressButton("Food");
    await pressButton(/Dera Kabab House/);

    expect(await screen.findByText("Chapli kabab")).toBeVisible();
  });
});

describe("menu", () => {
  it("has no stepper for a sold-out item", async () => {
    setMenu(api, [{ ...KABAB, available: false }]);

    await openMenu();

    expect(await screen.findByText("Sold out")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Add Chapli kabab" })).toBeNull();
  });

  it("has no steppers while the restaurant is closed", async () => {
    const restaurant = buildRestaurant({ isOpen: false });
    api.setResponse("GET /restaurants/restaurant-1", restaurant);

    await openMenu();

    expect(await screen.findByText(/^Closed right now/)).toBeVisible();
    expect(screen.queryByRole("button", { name: /^Add / })).toBeNull();
  });

  it("replaces a cached menu once the restaurant is suspended", async () => {
    await openMenu();
    api.setError("GET /restaurants/restaurant-1", 404, { code: "not_found", message: "Not found" });

    await act(() => invalidateTags("restaurants"));

    expect(await screen.findByText("This restaurant is not available")).toBeVisible();
  });

  it("selects the chip of the category that the list has scrolled to", async () => {
    setMenu(api, LARGE_MENU);
    await openMenu();

    // Every mocked row is 100 high, so the second category starts at 1,100.
    await fireEventAsync.scroll(screen.getByTestId("menu"), {
      nativeEvent: {
        contentOffset: { x: 0, y: 1500 },
        contentSize: { width: 400, height: 33_000 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    expect(await screen.findByRole("button", { selected: true })).toHaveTextContent("Category 1");
  });

  it("mounts only the rows near the viewport of a 300-item menu", async () => {
    setMenu(api, LARGE_MENU);

    await openMenu();

    expect((await screen.findAllByText(/^Dish /)).length).toBeLessThan(30);
  });

  it("re-renders one row and the cart bar when the cart changes", async () => {
    setMenu(api, LARGE_MENU.slice(0, 5));
    await openMenu();
    await pressButton("Add Dish 0");
    mockRecordRender.mockClear();

    await pressButton("Add Dish 1");

    expect(mockRecordRender.mock.calls.flat()).toEqual(["MenuItemRow", "CartBar"]);
  });
});

describe("cart", () => {
  it("adds an item from its details sheet", async () => {
    await openMenu();
    await pressButton(/^Naan/);

    await pressButton("Add to cart · Rs 30");

    expect(await screen.findByRole("button", { name: "View cart, 1 item, Rs 30" })).toBeVisible();
  });

  it("replaces the cart of another restaurant after confirmation", async () => {
    fillCart(OTHER_RESTAURANT, OTHER_ITEM);
    await openMenu();
    await pressButton("Add Naan");

    await pressButton("Start new cart");

    expect(await screen.findByRole("button", { name: "View cart, 1 item, Rs 30" })).toBeVisible();
  });

  it("keeps the cart of another restaurant if the user declines", async () => {
    fillCart(OTHER_RESTAURANT, OTHER_ITEM);
    await openMenu();
    await pressButton("Add Naan");

    await pressButton("Keep my cart");

    await openScreen("Restaurants");
    expect(await screen.findByRole("button", { name: "Cart (2)" })).toBeVisible();
  });

  it("disables the add button at the maximum quantity", async () => {
    fillCart();
    setCartQuantity(KABAB.id, MAX_QUANTITY);

    await openMenu();

    expect(await screen.findByRole("button", { name: "Add Chapli kabab" })).toBeDisabled();
  });

  it("names the limit when the cart has the maximum number of lines", async () => {
    for (const item of LARGE_MENU.slice(0, MAX_LINE_COUNT)) addCartItem(buildRestaurant(), item);
    await openMenu();

    await pressButton("Add Naan");

    expect(await screen.findByText("One order can hold 50 different items.")).toBeOnTheScreen();
  });

  it("persists across a restart", async () => {
    await openMenu();
    await pressButton("Add Naan");

    await restartApp(device);

    await openScreen("Restaurants");
    expect(await screen.findByRole("button", { name: "Cart (1)" })).toBeVisible();
  });

  it("is empty for the next user of the phone", async () => {
    await openMenu();
    await pressButton("Add Naan");

    await signOut(device.services);
    await startSession(device.services, "+923009999999", { token: "other-token", isNew: false });

    await restartApp(device);
    await openScreen("Checkout");
    expect(await screen.findByText("Your cart is empty")).toBeVisible();
  });
});
