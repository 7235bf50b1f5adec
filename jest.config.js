const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["uuid", "@lobehub", "@shopify/flash-list", "react-error-boundary"];

const sharedConfig = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  roots: ["<rootDir>/client", "<rootDir>/dev", "<rootDir>/tests"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/nativeMocks.js"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/client/$1",
    "^@tests/(.*)$": "<rootDir>/tests/$1",
    // The build for React Native needs XMLHttpRequest, which Node lacks.
    "^axios$": require.resolve("axios"),
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      testMatch: ["<rootDir>/{client,dev,tests/config}/**/*.test.{ts,tsx}"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    },
    {
      ...sharedConfig,
      displayName: "acceptance",
      testMatch: ["<rootDir>/tests/acceptance/*.test.tsx"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    },
  ],
};
