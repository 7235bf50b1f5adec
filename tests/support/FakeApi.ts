import { AxiosError, type InternalAxiosRequestConfig } from "axios";

import type { ErrorBody } from "@/api/generated";
import { client } from "@/api/generated/client.gen";

export interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: Record<string, unknown>;
}

/** Throw this from a route's handler to answer with an error. */
export class ApiFailure extends Error {
  status: number;
  body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.code);
    this.status = status;
    this.body = body;
  }
}

type Handler = (request: RecordedRequest) => unknown;

/** Answers the app's HTTP requests by route, such as "GET /users/me". Other routes return 404. */
export class FakeApi {
  private handlers = new Map<string, Handler>();
  requests: RecordedRequest[] = [];

  constructor() {
    client.setConfig({ adapter: (config) => this.handleRequest(config) });
  }

  setResponse(route: string, response: Handler | object) {
    this.handlers.set(
      route,
      typeof response === "function" ? (response as Handler) : () => response,
    );
  }

  setError(route: string, status: number, body: ErrorBody) {
    this.setResponse(route, () => Promise.reject(new ApiFailure(status, body)));
  }

  setNetworkError(route: string, code: string = AxiosError.ERR_NETWORK) {
    this.setResponse(route, () => Promise.reject(new AxiosError(code, code)));
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const url = new URL(config.url ?? "");
    const request = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);

    const response = { status: 200, statusText: "", headers: {}, config };
    try {
      const handler = this.handlers.get(request.route);
      if (!handler) throw new ApiFailure(404, { code: "not_found", message: request.route });
      return { ...response, data: await handler(request) };
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      const errorResponse = { ...response, status: error.status, data: error.body };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  }
}
