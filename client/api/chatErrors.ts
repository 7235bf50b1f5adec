import { HttpStatusCode, isAxiosError } from "axios";

import { getErrorBody } from "@/api/errors";

/** Returns true if the server rejected a chat request, and would reject its repetition too. */
export function isPermanentError(error: unknown): boolean {
  const body = getErrorBody(error);
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (!body || !status) return false;
  return (
    status < HttpStatusCode.InternalServerError &&
    // The queue outlives an expired session, and is sent when the same user signs in again.
    status !== HttpStatusCode.Unauthorized &&
    body.code !== "message_limit"
  );
}
