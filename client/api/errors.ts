import { AxiosError, isAxiosError } from "axios";

import type { ErrorBody } from "@/api/generated";
import { i18n } from "@/locales/i18n";

/** Returns the server's error body, or undefined if the request failed in any other way. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.code === "string" ? body : undefined;
}

export function isTimeoutError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
  );
}

/** Returns text for the user, in the user's language. */
export function getErrorMessage(error: unknown): string {
  const body = getErrorBody(error);
  if (body) return body.message;
  if (isTimeoutError(error)) return i18n.t("common.errors.timeout");
  return i18n.t(isAxiosError(error) ? "common.errors.unreachable" : "common.errors.unexpected");
}
