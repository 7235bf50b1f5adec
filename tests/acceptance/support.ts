import { Blob } from "node:buffer";
import { readFile } from "node:fs/promises";
import { Agent } from "node:http";

import { client } from "@/api/generated/client.gen";
import { createSocket } from "@/services/socket";
import { DevServer, type TestUser } from "@tests/support/devServer";
import { FakeDevice } from "@tests/support/FakeDevice";
import { renderApp, type StoredSession, storeSession } from "@tests/support/renderApp";

const PHOTO_PATH = require.resolve("@lobehub/fluent-emoji-3d/assets/1f697.webp");

/** Runs a server with an empty database, apart from the test logins, for the calling file. */
export function setUpServer() {
  const server = new DevServer();
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

/** Creates a phone whose requests, uploads and socket reach the real server. */
export function createConnectedDevice() {
  client.setConfig({ adapter: "http", httpAgent: new Agent({ keepAlive: false }) });
  const device = new FakeDevice();
  device.services.createSocket = createSocket;
  device.services.photos.appendToForm = async (form, fieldName) => {
    form.append(fieldName, new Blob([await readFile(PHOTO_PATH)]) as never, "photo.webp");
  };
  return device;
}

export async function renderAppAs(
  server: DevServer,
  user: TestUser & StoredSession,
  device = createConnectedDevice(),
) {
  storeSession(device, user);
  await renderApp(device, server.url);
  return device;
}
