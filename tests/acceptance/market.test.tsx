import { screen } from "@testing-library/react-native";

import type { ListingPublic } from "@/api/generated";
import { useBrowseLocationStore } from "@/stores/browseLocation";
import { SADDAR } from "@tests/factories/places";
import type { TestUser } from "@tests/support/devServer";
import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { openScreen } from "@tests/support/renderApp";

import { createConnectedDevice, renderAppAs, setUpServer } from "./support";

const server = setUpServer();
let seller: TestUser;

beforeEach(async () => {
  seller = await server.createUser("Sohail Yousafzai");
});

afterEach(async () => {
  const { items } = (await seller.http.get("/listings/mine")).data;
  for (const { id } of items) await seller.http.delete(`/listings/${id}`);
});

async function createService(title: string, price = 500): Promise<ListingPublic> {
  const listing = { type: "service", category: "plumbing", title, price, location: SADDAR };
  return (await seller.http.post("/listings", { ...listing, clientId: crypto.randomUUID() })).data;
}

async function openMarket(device = createConnectedDevice()) {
  device.galleryUris = ["file:///front.jpg", "file:///side.jpg"];
  useBrowseLocationStore.setState({ place: SADDAR });
  await renderAppAs(server, seller, device);
  await pressButton("Market");
}

async function postSofa(price: string) {
  await pressButton("Post an item");
  await pressButton("Add photo");
  await pressButton("Choose from gallery");
  await screen.findByText("Photos (2 of 6)");
  await fillField("Title", "Three-seat sofa");
  await fillField("Price (Rs)", price);
  await pressButton("Household");
  await pressButton("Post");
}

it("offers to post an item when the marketplace is empty", async () => {
  await openMarket();

  expect(await screen.findByText("Nothing for sale yet")).toBeVisible();
  expect(screen.getByRole("button", { name: "Post an item" })).toBeVisible();
});

it("shows an item posted with two photos in the feed", async () => {
  await openMarket();

  await postSofa("42000");
  await screen.findByText(/1 \/ 2/);
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /Three-seat sofa/ })).toBeVisible();
});

it.each([
  ["Rs.1,50,000/-", "Rs 150,000"],
  ["۱۵۰۰", "Rs 1,500"],
  ["0", "Free"],
  ["", "Ask for price"],
  ["500-800", "Enter one price, not a range."],
])("displays the typed price %j as %j", async (price, expectedText) => {
  await openMarket();

  await postSofa(price);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("offers the gallery and the phone's settings when the camera is denied", async () => {
  const device = createConnectedDevice();
  device.permissionStatuses.camera = "blocked";
  await openMarket(device);
  await pressButton("Post an item");
  await pressButton("Add photo");

  await pressButton("Take a photo");

  expect(await screen.findByText(/allow Camera for Rawan in your phone's settings/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeVisible();
});

it("filters the feed by a price typed in Urdu digits", async () => {
  await createService("Geyser fitting", 2000);
  await createService("Tap repair", 500);
  await openMarket();
  await pressButton("Filters");

  await fillField("Highest price (Rs)", "۱۰۰۰");
  await pressButton("Show results");

  await screen.findByRole("button", { name: "Filters (1)" });
  expect(await screen.findByText("Tap repair")).toBeVisible();
  expect(screen.queryByText("Geyser fitting")).toBeNull();
});

it("shows a field error for an invalid filter price", async () => {
  await openMarket();
  await pressButton("Filters");

  await fillField("Lowest price (Rs)", "1.5 lakh");
  await pressButton("Show results");

  expect(await screen.findByText("Write the price in digits, like 1500.")).toBeVisible();
});

it("removes a listing from the feed when its owner deletes it", async () => {
  await createService("Plumber, same day");
  await openMarket();
  await pressButton(/Plumber, same day/);

  await pressButton("Delete");
  await pressButton("Delete listing");

  expect(await screen.findByText("Nothing for sale yet")).toBeVisible();
});

it("shows a deleted listing as removed when it is opened from an old chat", async () => {
  const { id } = await createService("Plumber, same day");
  const buyer = await server.createUser();
  const message = { subject: { type: "listing", id }, text: "Can you come today?" };
  await buyer.http.post("/messages", { ...message, clientId: crypto.randomUUID() });
  await seller.http.delete(`/listings/${id}`);
  await renderAppAs(server, buyer);
  await pressControl("tab", /Chats/);
  await pressButton(/Sohail Yousafzai/);

  await pressButton(/Plumber, same day/);

  expect(await screen.findByText("This listing was removed")).toBeVisible();
});

it("rejects an edit of a deleted listing", async () => {
  const listing = await createService("Plumber, same day");
  await openMarket();
  await openScreen("EditListing", { listing });
  await seller.http.delete(`/listings/${listing.id}`);

  await pressButton("Save");

  expect(await screen.findByText("This listing has been removed.")).toBeVisible();
});
