import { getRandomBytes } from "expo-crypto";
import { v4 as createUuid } from "uuid";

/** Creates the id by which the server recognises a repeated create request. */
export function createClientId(): string {
  // Hermes has no global `crypto`, which uuid would otherwise use.
  return createUuid({ random: getRandomBytes(16) });
}
