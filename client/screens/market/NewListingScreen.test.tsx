import { act, screen, waitFor } from "@testing-library/react-native";

import type { ListingCreate } from "@/api/generated";
import { useBrowseLocationStore } from "@/stores/browseLocation";
import { buildListing } from "@tests/factories/listings";
import { SADDAR } from "@tests/factories/places";
import { ApiFailure, type FakeApi } from "@tests/support/FakeApi";
import type { FakeDevice } from "@tests/support/FakeDevice";
import { fillField, pressButton } from "@tests/support/interactions";
import { openScreen, renderApp, restartApp } from "@tests/support/renderApp";
import { arrangeSignedInUser } from "@tests/support/signedInApp";

const PHOTO_URIS = ["file:///front.jpg", "file:///side.jpg"];

function acceptUploads(api: FakeApi) {
  let uploadCount = 0;
  api.setResponse("POST /photos", () => ({ id: `upload-${++uploadCount}` }));
}

async function startApp() {
  const { api, device } = arrangeSignedInUser();
  device.galleryUris = PHOTO_URIS;
  useBrowseLocationStore.setState({ place: SADDAR });
  acceptUploads(api);
  api.setResponse("POST /listings", buildListing());
  api.setResponse("PUT /listings/listing-1", buildListing());
  await renderApp(device);
  return { api, device };
}

async function addPhotos() {
  await pressButton("Add photo");
  await pressButton("Choose from gallery");
}

async function writeDraft() {
  await openScreen("NewListing");
  await addPhotos();
  await fillField("Title", "Three-seat sofa");
  await pressButton("Household");
}

async function postDraft() {
  await pressButton("Post");
  await screen.findByText("Your listing is live.");
}

async function discardDraft() {
  await pressButton("Discard draft");
  await pressButton("Discard");
}

async function reopenFormAfterRestart(device: FakeDevice) {
  await restartApp(device);
  await openScreen("NewListing");
}

function listPostedBodies(api: FakeApi) {
  return api.listRequests("POST /listings").map((request) => request.body as ListingCreate);
}

function listDeletedUris(device: FakeDevice) {
  return jest.mocked(device.services.photos.deletePhoto).mock.calls.flat();
}

describe("photos", () => {
  it("requires one for an item", async () => {
    await startApp();
    await openScreen("NewListing");

    await pressButton("Post");

    expect(await screen.findByText("Add at least one photo.")).toBeVisible();
  });

  it("accepts no more than six", async () => {
    const { device } = await startApp();
    device.galleryUris = Array.from({ length: 8 }, (_, index) => `file:///${index}.jpg`);

    await writeDraft();

    expect(screen.getByText("Photos (6 of 6)")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
  });

  it("sends the chosen cover first", async () => {
    const { api } = await startApp();
    await writeDraft();

    await pressButton("Photo 2");
    await pressButton("Make cover");
    await postDraft();

    expect(listPostedBodies(api)).toMatchObject([{ photoIds: ["upload-2", "upload-1"] }]);
  });

  it("retries failed uploads", async () => {
    const { api } = await startApp();
    api.setNetworkError("POST /photos");
    await writeDraft();
    await pressButton("Remove photo 2");
    acceptUploads(api);

    await pressButton("Retry");

    expect(await screen.findByText("Cover")).toBeVisible();
  });

  it("uploads photos that were added offline after reconnecting", async () => {
    const { api, device } = await startApp();
    await act(async () => device.setNetworkState({ isConnected: false }));
    await writeDraft();

    await act(async () => device.setNetworkState({ isConnected: true }));

    await waitFor(() => expect(api.listRequests("POST /photos")).toHaveLength(2));
  });

  it("deletes the file of a removed photo", async () => {
    const { device } = await startApp();
    await writeDraft();

    await pressButton("Remove photo 1");

    expect(listDeletedUris(device)).toEqual(["file:///front.jpg"]);
  });

  it.each([
    ["posted", postDraft],
    ["discarded", discardDraft],
  ])("deletes the files of a %s draft", async (_outcome, finishDraft) => {
    const { device } = await startApp();
    await writeDraft();

    await finishDraft();

    expect(listDeletedUris(device)).toEqual(PHOTO_URIS);
  });
});

describe("location", () => {
  it("defaults to the browse place", async () => {
    const { api } = await startApp();
    await writeDraft();

    await postDraft();

    expect(listPostedBodies(api)[0]?.location).toEqual({ lat: SADDAR.lat, lng: SADDAR.lng });
  });

  it("is required without a browse place", async () => {
    await startApp();
    await act(async () => void useBrowseLocationStore.setState({ place: null }));
    await writeDraft();

    await pressButton("Post");

    expect(await screen.findByText("This is required.")).toBeVisible();
  });
});

describe("draft", () => {
  it("cannot be posted offline, and says why", async () => {
    const { device } = await startApp();
    await writeDraft();

    await act(async () => device.setNetworkState({ isConnected: false }));

    expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();
    expect(screen.getByText("Connect to post. Your draft is saved.")).toBeVisible();
  });

  it("keeps its text and uploads after a restart", async () => {
    const { api, device } = await startApp();
    await writeDraft();

    await reopenFormAfterRestart(device);
    await postDraft();

    expect(listPostedBodies(api)).toMatchObject([
      { title: "Three-seat sofa", category: "household", photoIds: ["upload-1", "upload-2"] },
    ]);
  });

  it("uploads its photos again if the server has deleted them", async () => {
    const { api, device } = await startApp();
    await writeDraft();
    await reopenFormAfterRestart(device);
    api.setResponse("POST /listings", ({ body }) => {
      if (!(body as ListingCreate).photoIds?.includes("upload-1")) return buildListing();
      throw new ApiFailure(422, { code: "photo_not_found", message: "Add it again." });
    });

    await postDraft();

    expect(listPostedBodies(api).at(-1)?.photoIds).toEqual(["upload-3", "upload-4"]);
  });

  it("is cleared after it is posted", async () => {
    const { device } = await startApp();
    await writeDraft();

    await postDraft();
    await reopenFormAfterRestart(device);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });

  it("is cleared when it is discarded", async () => {
    await startApp();
    await writeDraft();

    await discardDraft();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
    expect(screen.queryByRole("button", { name: "Discard draft" })).toBeNull();
  });
});

describe("after a post without a response", () => {
  let api: FakeApi;

  beforeEach(async () => {
    const app = await startApp();
    api = app.api;
    await writeDraft();
    api.setNetworkError("POST /listings");
    await pressButton("Post");
    await screen.findByText(/We cannot reach Rawan/);
    api.setResponse("POST /listings", buildListing());
    await reopenFormAfterRestart(app.device);
  });

  it("posts with the same client id", async () => {
    await postDraft();

    const [firstBody, secondBody] = listPostedBodies(api);
    expect(secondBody?.clientId).toBe(firstBody?.clientId);
  });

  it("posts with a new client id if the first listing has been removed", async () => {
    const error = new ApiFailure(409, { code: "listing_removed", message: "Removed." });
    api.setResponse(
      "POST /listings",
      jest.fn().mockRejectedValueOnce(error).mockReturnValue(buildListing()),
    );

    await postDraft();

    const bodies = listPostedBodies(api);
    expect(bodies.at(-1)?.clientId).not.toBe(bodies[0]?.clientId);
  });

  it("applies the changes made since then", async () => {
    await fillField("Title", "Green sofa");

    await postDraft();

    expect(api.listRequests("PUT /listings/listing-1")).toMatchObject([
      { body: { title: "Green sofa" } },
    ]);
  });
});

describe("edit", () => {
  it("appends new photos to the listing's own", async () => {
    const { api } = await startApp();
    await openScreen("EditListing", { listing: buildListing() });
    await addPhotos();

    await pressButton("Save");

    await waitFor(() =>
      expect(api.listRequests("PUT /listings/listing-1")).toMatchObject([
        { body: { photoIds: ["photo-1", "photo-2", "upload-1", "upload-2"] } },
      ]),
    );
  });

  it("deletes the new files when the changes are discarded", async () => {
    const { device } = await startApp();
    await openScreen("EditListing", { listing: buildListing() });
    await addPhotos();

    await pressButton("Back");
    await pressButton("Discard");

    await waitFor(() => expect(listDeletedUris(device)).toEqual(PHOTO_URIS));
  });
});
