import { randomUUID } from "node:crypto";

import type {
  ListingCreate,
  ListingPublic,
  MessageCreate,
  MessageEvent,
  MessagePublic,
} from "@/api/generated";
import { SADDAR } from "@tests/factories/places";
import type { TestUser } from "@tests/support/devServer";

/** Posts a service, which needs no photo, as the subject of a thread. */
export async function postService(
  seller: TestUser,
  overrides: Partial<ListingCreate> = {},
): Promise<ListingPublic> {
  const response = await seller.http.post("/listings", {
    clientId: randomUUID(),
    type: "service",
    category: "plumbing",
    title: "Plumber, same day",
    price: 500,
    serviceArea: "Saddar",
    location: { lat: SADDAR.lat, lng: SADDAR.lng },
    ...overrides,
  });
  return response.data;
}

export async function postMessage(
  sender: TestUser,
  message: Omit<MessageCreate, "clientId">,
): Promise<MessageEvent> {
  return (await sender.http.post("/messages", { clientId: randomUUID(), ...message })).data;
}

/** Lists the texts in the latest thread of `user`, oldest first. */
export async function listMessageTexts(user: TestUser) {
  const [thread] = (await user.http.get("/threads")).data.items;
  if (!thread) return [];
  const { items } = (await user.http.get(`/threads/${thread.id}/messages`)).data;
  return (items as MessagePublic[]).map((message) => message.text).reverse();
}
