import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Rawan",
  slug: "rawan",
  scheme: "rawan",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
};

export default config;
