import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import type { ListingPublic } from "@/api/generated";
import { buildProfile } from "@tests/factories/accounts";
import { buildListing } from "@tests/factories/listings";
import { fillField, pressButton } from "@tests/support/interactions";
import {
  getCurrentRoute,
  openScreen,
  renderApp,
  restartApp,
  waitForStoredQuery,
} from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const OWN_LISTING = { sellerId: buildProfile().id };

async function openMarket(overrides: Partial<ListingPublic> = {}) {
  const { api, device } = arrangeSignedInUser();
  const listing = buildListing(overrides);
  api.setResponse("GET /listings", ({ query }) => ({ items: query.q ? [] : [listing] }));
  api.setResponse("GET /listings/listing-1", listing);
  await renderApp(device);
  await openScreen("Market");
  await screen.findByText(listing.title);
  return { api, device, listing };
}

async function openListing(overrides?: Partial<ListingPublic>) {
  const arrangement = await openMarket(overrides);
  await pressButton(/150cc bike/);
  await screen.findByText("Sohail Yousafzai");
  return arrangement;
}

function listFullSizeSources() {
  const uris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  return uris.filter((uri) => uri?.includes("-full"));
}

describe("feed", () => {
  it.each([
    [0.4, "Saddar · under 1 km"],
    [2.6, "Saddar · 3 km"],
    [null, "Saddar"],
  ])("labels a distance of %p km as %p", async (distanceKm, expectedLabel) => {
    await openMarket({ distanceKm });

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it("requests the category of a pressed tile", async () => {
    const { api } = await openMarket();

    await pressButton("Livestock");

    await waitFor(() =>
      expect(api.listRequests("GET /listings").at(-1)?.query).toEqual({ category: "livestock" }),
    );
  });

  it("returns to every listing from a search without results", async () => {
    const { listing } = await openMarket();
    await fillField("Search items and services", "tractor");

    await pressButton("Show everything");

    expect(await screen.findByText(listing.title)).toBeVisible();
  });

  it("shows the cached listings after an offline restart", async () => {
    const { api, device, listing } = await openMarket();
    await waitForStoredQuery(listing.title);
    api.setNetworkError("GET /listings");
    await act(async () => device.setNetworkState({ isConnected: false }));

    await restartApp(device);
    await openScreen("Market");

    expect(await screen.findByText(listing.title)).toBeVisible();
  });

  it("labels an item sold without waiting for a refetch", async () => {
    const { api, listing } = await openListing(OWN_LISTING);
    api.setResponse("GET /listings", () => new Promise(() => {}));
    api.setResponse("POST /listings/listing-1/sold", { ...listing, status: "sold" });

    await pressButton("Mark sold");
    await pressButton("Yes, it is sold");
    await pressButton("Back");

    expect(await screen.findByText("Sold")).toBeVisible();
  });

  it("removes a deleted listing without waiting for a refetch", async () => {
    const { api } = await openListing(OWN_LISTING);
    api.setResponse("GET /listings", () => new Promise(() => {}));
    api.setResponse("DELETE /listings/listing-1", {});

    await pressButton("Delete");
    await pressButton("Delete listing");

    expect(await screen.findByText("Nothing for sale yet")).toBeVisible();
  });
});

describe("detail", () => {
  it("loads only the visible photo at full size", async () => {
    await openListing();

    expect(listFullSizeSources()).toEqual(["http://api.test/media/photo-1-full.webp"]);
  });

  it("loads only thumbnails on 2G", async () => {
    const { device } = await openListing();

    await act(async () => device.setNetworkState({ is2g: true }));

    expect(listFullSizeSources()).toEqual([]);
  });

  it("opens the viewer at the pressed photo", async () => {
    await openListing();

    await pressButton("Photo 2");

    expect(getCurrentRoute()).toMatchObject({ name: "PhotoViewer", params: { initialIndex: 1 } });
  });

  it("aligns a description by its first letter", async () => {
    const description = "One owner, papers complete. قیمت فائنل";

    await openListing({ description });

    expect(screen.getByText(description)).toHaveStyle({ textAlign: "left" });
  });

  it("offers a buyer none of the owner's actions", async () => {
    await openListing();

    expect(screen.queryAllByRole("button", { name: /Edit|Mark sold|Delete/ })).toEqual([]);
  });

  it("does not offer to mark a service sold", async () => {
    await openListing({ ...OWN_LISTING, type: "service", category: "repair" });

    expect(screen.queryByRole("button", { name: "Mark sold" })).toBeNull();
  });

  it("retries a failed report with the same body", async () => {
    const { api } = await openListing();
    api.setNetworkError("POST /reports");
    await pressButton("Report this listing");
    await pressButton("Scam or fraud");
    await pressButton("Send report");
    await screen.findByText(/We cannot reach Rawan/);
    api.setResponse("POST /reports", {});

    await pressButton("Send report");

    await screen.findByText(/We will look at your report/);
    const [firstRequest, secondRequest] = api.listRequests("POST /reports");
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });
});
