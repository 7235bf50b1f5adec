import type { MenuItemPublic, MenuItemUpdate, OwnRestaurantPublic } from "@/api/generated";
import { type DevServer, LOGIN_PHONES, type TestUser } from "@tests/support/devServer";

export const LONG_RESTAURANT_NAME = "Haji Gul Rahman Shinwari Tikka and Karahi House";
export const LONG_ITEM_NAME = "Whole roasted lamb stuffed with Kabuli pulao and dried fruit";

const COURIER_POSITION = { lat: 34.0032, lng: 71.558 };

export async function updateMenuItem(
  vendor: TestUser,
  itemName: string,
  changes: Partial<MenuItemUpdate>,
) {
  const items: MenuItemPublic[] = (await vendor.http.get("/restaurants/me/menu")).data.items;
  const item = items.find(({ name }) => name === itemName);
  if (!item) throw new Error(`no menu item is named ${itemName}`);
  const { id, category, name, description, price, photoId, available } = item;
  const body = { category, name, description, price, photoId, available, ...changes };
  await vendor.http.put(`/restaurants/me/menu/${id}`, body);
}

/** Gives the restaurant and its first menu item long names and large amounts. */
export async function setLongRestaurantValues(vendor: TestUser) {
  const { restaurant } = (await vendor.http.get("/restaurants/me")).data;
  const { phone, photoId, location }: OwnRestaurantPublic = restaurant;
  const changes = { name: LONG_RESTAURANT_NAME, deliveryFee: 1250, minOrder: 12_500 };
  await vendor.http.put("/restaurants/me", { phone, photoId, location, ...changes });
  await updateMenuItem(vendor, "Chapli kabab", { name: LONG_ITEM_NAME, price: 98_500 });
}

export async function reportCourierLocation(courier: TestUser) {
  const now = new Date();
  await courier.http.post("/drivers/me/locations", {
    samples: [{ ...COURIER_POSITION, accuracyM: 5, recordedAt: now }],
    sentAt: now,
  });
}

/** Marks an accepted order ready, and returns the courier who accepts its delivery. */
export async function assignCourier(server: DevServer, vendor: TestUser, orderPath: string) {
  const courier = await server.signIn(LOGIN_PHONES.bikeDriver);
  await courier.http.put("/drivers/me/availability", { online: true });
  await reportCourierLocation(courier);
  await vendor.http.post(`${orderPath}/ready`);
  await server.runTasks();
  await courier.http.post(`${orderPath}/accept-delivery`);
  return courier;
}
