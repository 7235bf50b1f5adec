import type { UserPublic } from "@/api/generated";
import type { AppMode } from "@/stores/session";
import { buildProfile, SERVICE_INFO } from "@tests/factories/accounts";
import { FakeApi } from "@tests/support/FakeApi";
import { FakeDevice } from "@tests/support/FakeDevice";
import { storeSession } from "@tests/support/renderApp";

/** Creates a fake API that answers the requests which every signed-in screen makes. */
export function createFakeApi(initialProfile = buildProfile()) {
  let profile = initialProfile;
  const api = new FakeApi();
  api.setResponse("GET /health", { status: "ok" });
  api.setResponse("GET /service-info", SERVICE_INFO);
  api.setResponse("GET /users/me", () => profile);
  api.setResponse("PATCH /users/me", ({ body }) => (profile = { ...profile, ...(body as object) }));
  return api;
}

/** Arranges a signed-in user. Add responses to `api`, then call `renderApp(device)`. */
export function arrangeSignedInUser({
  mode = "customer",
  ...overrides
}: Partial<UserPublic> & { mode?: AppMode } = {}) {
  const profile = buildProfile({ roles: [...new Set(["customer", mode] as const)], ...overrides });
  const device = new FakeDevice();
  storeSession(device, { token: "token", phone: profile.phone, locale: profile.locale, mode });
  return { api: createFakeApi(profile), device, profile };
}
