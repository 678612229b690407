import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiConfig } from '@Services/Api/ApiConfig';

export interface FakeRequest {
  /** The method and path: `GET /me`. */
  route: string;
  query: Record<string, string>;
  /** Parsed JSON, or the FormData of a multipart request. */
  body: any;
  accessToken: string | undefined;
}

/** Returns the reply's body, or undefined for 204. Throws `FakeApiError` to refuse. */
type RouteHandler = (request: FakeRequest, pathParams: Record<string, string>) => unknown;

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`refused with ${status} ${code}`);
  }
}

function parseRequest({ method, url, data, headers }: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, searchParams } = new URL(url!);
  return {
    route: `${method!.toUpperCase()} ${pathname}`,
    query: Object.fromEntries(searchParams),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    accessToken: headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** An in-memory API behind an axios adapter. `FakeAccountServer` adds the account routes. */
export class FakeApi implements ApiConfig {
  readonly baseUrl = 'https://api.test';
  /** Every request that the app attempted, including those that failed. */
  readonly requests: FakeRequest[] = [];
  /** Set to false for a server that is down while the phone is online. */
  isReachable = true;

  private readonly handlers: { pattern: RegExp; handleRequest: RouteHandler }[] = [];
  private readonly lostReplyRoutes = new Set<string>();
  private readonly replyDelays = new Map<string, Promise<void>>();

  constructor(private readonly network: { isOnline: boolean }) {}

  /** `route` is like `GET /challenges/{id}/board`. The latest handler of a route wins. */
  handleRoute(route: string, handleRequest: RouteHandler) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.handlers.unshift({ pattern, handleRequest });
  }

  refuseRoute(route: string, status: number, code: string) {
    this.handleRoute(route, () => {
      throw new FakeApiError(status, code);
    });
  }

  /** The next request to `route` is handled, but the app gets a network error. */
  loseNextReply(route: string) {
    this.lostReplyRoutes.add(route);
  }

  /** The next request to `route` is handled, but its reply waits for the returned function. */
  delayNextReply(route: string) {
    let releaseReply = () => {};
    this.replyDelays.set(route, new Promise((resolve) => (releaseReply = resolve)));
    return releaseReply;
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    this.requests.push(request);
    if (!this.network.isOnline || !this.isReachable) throw networkError;

    const replyDelay = this.replyDelays.get(request.route);
    this.replyDelays.delete(request.route);
    const { status, body } = await this.dispatchRequest(request);
    const data = JSON.stringify(body) ?? '';
    await replyDelay;
    if (this.lostReplyRoutes.delete(request.route)) throw networkError;

    const response = { status, statusText: '', headers: {}, config, data };
    if (status < 400) return response;
    throw new AxiosError(`${request.route} failed: ${data}`, undefined, config, {}, response);
  };

  private async dispatchRequest(request: FakeRequest) {
    try {
      const handler = this.handlers.find(({ pattern }) => pattern.test(request.route));
      if (!handler) throw new FakeApiError(404, 'not_found');
      const pathParams = handler.pattern.exec(request.route)?.groups ?? {};
      const body = await handler.handleRequest(request, pathParams);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return { status: error.status, body: { code: error.code, message: error.message } };
    }
  }
}
