import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);

function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser"].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

export default defineConfig({
  outputDir: "build/playwright",
  reporter: "list",
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${previewPort}`,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    timezoneId: "Asia/Karachi",
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      fullyParallel: true,
      timeout: 1_200_000,
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  webServer: {
    command: `poetry -C server run python -m http.server ${previewPort} --bind 127.0.0.1 --directory ../dev/browser/build`,
    port: previewPort,
    stderr: "ignore",
  },
});
