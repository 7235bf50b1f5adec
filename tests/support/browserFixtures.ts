import { test as baseTest, type BrowserContext, type Page } from "@playwright/test";

import type { AppMode } from "@/stores/session";
import { DevServer, type DevServerOptions, type TestUser } from "@tests/support/devServer";

import type { PreviewOptions } from "../../dev/browser/previewOptions";

const GRANTED_PERMISSIONS = {
  location: "granted",
  camera: "granted",
  photos: "granted",
  notifications: "granted",
} as const;

export interface AppOptions extends Pick<
  PreviewOptions,
  "position" | "permissions" | "isLoginPanelHidden"
> {
  /** Without a user, the app starts as a fresh install. */
  user?: TestUser;
  mode?: AppMode;
}

interface Fixtures {
  /** Set with `test.use({ serverOptions })`. */
  serverOptions: DevServerOptions;
  /** A server and database for this test alone. */
  server: DevServer;
  /** Opens the preview in a browser context of its own, as on a separate phone. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = new DevServer();
    await server.start(serverOptions);
    await provide(server);
    await server.stop();
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async ({ user, mode = "customer", permissions, ...options } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const previewOptions: PreviewOptions = {
        apiUrl: server.url,
        token: user?.token,
        isLoginPanelHidden: true,
        permissions: { ...GRANTED_PERMISSIONS, ...permissions },
        ...options,
      };
      const stores = user
        ? { preferences: { hasChosenLocale: true }, account: { phone: user.phone, mode } }
        : {};
      await context.addInitScript(initializePreview, { previewOptions, stores });

      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error));
      await page.goto("/");
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    baseTest.expect(pageErrors).toEqual([]);
  },
});

function initializePreview({
  previewOptions,
  stores,
}: {
  previewOptions: PreviewOptions;
  stores: object;
}) {
  window.rawanPreview = previewOptions;
  for (const [name, state] of Object.entries(stores)) {
    localStorage[`rawan:${name}`] ??= JSON.stringify({ state, version: 1 });
  }
}

/** Locates a button of the visible screen. A string must match the whole name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).first();
}

export function clickButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Locates text on the visible screen; the screens under it stay in the page. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}
