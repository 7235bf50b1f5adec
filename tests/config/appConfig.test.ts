import { spawnSync, type SpawnSyncReturns } from "node:child_process";

import type { AndroidConfig, InfoPlist } from "expo/config-plugins";

import config from "../../app.config";
import en from "../../assets/locales/en.json";

const RELEASE_ENVIRONMENT = {
  BUILD_TYPE: "release",
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  ANDROID_MAPS_API_KEY: "maps-key",
};

function introspectConfig(overrides: Record<string, string> = {}): SpawnSyncReturns<string> {
  return spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { encoding: "utf8", env: { ...process.env, ...RELEASE_ENVIRONMENT, ...overrides } },
  );
}

let manifest: AndroidConfig.Manifest.AndroidManifest["manifest"];
let infoPlist: InfoPlist;

beforeAll(() => {
  const { android, ios } = JSON.parse(introspectConfig().stdout)._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

describe("Android manifest", () => {
  it("requests only the permissions in use", () => {
    const names = manifest["uses-permission"]
      ?.filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(names?.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("disables backups", () => {
    expect(manifest.application?.[0]?.$["android:allowBackup"]).toBe("false");
  });

  it("lets native views lay out right to left", () => {
    expect(manifest.application?.[0]?.$["android:supportsRtl"]).toBe("true");
  });

  it("takes the maps key from the environment", () => {
    expect(manifest.application?.[0]?.["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" },
    });
  });
});

describe("Info.plist", () => {
  it("describes only the permissions in use", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      // expo-dev-client deletes this key in a release build's last phase.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("keeps the app's permission texts over the plugins' defaults", () => {
    expect(infoPlist).toMatchObject(en.ios);
  });

  it("declares only the background modes of the location task", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["fetch", "location"]);
  });

  it("forbids unencrypted internet requests", () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it.each(["ur", "ps"])("translates every text into %s", (locale) => {
    const arabicScript = expect.stringMatching(/^\p{Script=Arabic}/u);
    const expected = Object.fromEntries(Object.keys(en.ios).map((key) => [key, arabicScript]));

    expect(config.locales?.[locale]).toHaveProperty("ios", expected);
  });
});

it.each([
  ["EXPO_PUBLIC_API_URL", "http://api.example.com"],
  ["ANDROID_MAPS_API_KEY", ""],
])("fails a release build whose %s is %j", (name, value) => {
  expect(introspectConfig({ [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`${name} must be`),
  });
});
