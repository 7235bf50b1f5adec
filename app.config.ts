import type { ExpoConfig } from "expo/config";

import en from "./assets/locales/en.json";
import ps from "./assets/locales/ps.json";
import ur from "./assets/locales/ur.json";
import { parseApiUrl } from "./client/services/apiUrl";

const BRAND_COLOR = "#00843B";
const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? "pk.rawan.app";

// Without these, a release would build and then crash at launch or on its first map.
if (process.env.BUILD_TYPE === "release") {
  parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  if (!process.env.ANDROID_MAPS_API_KEY && process.env.EAS_BUILD_PLATFORM !== "ios") {
    throw new Error("ANDROID_MAPS_API_KEY must be set when BUILD_TYPE is release");
  }
}

const config: ExpoConfig = {
  name: "Rawan",
  slug: "rawan",
  scheme: "rawan",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  locales: { en, ur, ps },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID ?? process.env.EAS_BUILD_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...en.ios,
      CFBundleAllowMixedLocalizations: true,
      // Local networking lets a development build reach Metro and the dev API.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager delivers locations through persisted jobs, which throw without this.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-camera",
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ["expo-image-picker", { microphonePermission: false }],
    // The app sets its direction from its own language setting, so I18nManager must not follow the
    // phone's language.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-location",
      {
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR, defaultChannel: "updates" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 128,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: "#00451F" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
};

export default config;
