import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";

import { links } from "@/services/links";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

const DESTINATION = { lat: 34, lng: 71.5 };

describe.each([
  ["android", "google.navigation:q=34,71.5", "geo:34,71.5?q=34,71.5"],
  [
    "ios",
    "comgooglemaps://?daddr=34,71.5&directionsmode=driving",
    "https://maps.apple.com/?daddr=34,71.5&dirflg=d",
  ],
] as const)("directions on %s", (platform, googleMapsUrl, fallbackUrl) => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", platform));

  it("open in Google Maps", async () => {
    await links.openDirections(DESTINATION);

    expect(openURL).toHaveBeenLastCalledWith(googleMapsUrl);
  });

  it("fall back to the phone's map app", async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error("no app handles the URL"));

    await links.openDirections(DESTINATION);

    expect(openURL).toHaveBeenLastCalledWith(fallbackUrl);
  });
});

it("opens the dialer", async () => {
  await links.openDialer("+923001234567");

  expect(openURL).toHaveBeenLastCalledWith("tel:+923001234567");
});

it("opens the share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await links.shareText("My ride");

  expect(Share.share).toHaveBeenCalledWith({ message: "My ride" });
});
