import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosProgressEvent,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorBody } from '../../src/services/generatedApi';
import {
  getMonotonicTimeMs,
  getServerTimeField,
} from '../../src/services/serverTime';
import { buildDefaultResponses } from './defaultResponses';
import { getTestTime, TEST_TIME } from './timers';

/** A method and a path, in which `*` matches one segment: 'GET /auctions/*'. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface RecordedRequest {
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
  timeoutMs?: number;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

type FakeError = { status: number } & Pick<ErrorBody, 'code' | 'message'> &
  Partial<ErrorBody>;

interface FakeResponse {
  status: number;
  data: unknown;
}

type Handler = (request: RecordedRequest) => Promise<FakeResponse>;

interface DeferredResponse {
  resolve(body: unknown): void;
  reject(error: FakeError): void;
}

/** Answers requests with fixtures. The last handler that was set for a route wins. */
export class FakeApi {
  /** False makes every request fail with a connection error. */
  isReachable = true;

  private readonly handlers: { route: Route; handler: Handler }[] = [];
  private readonly requests: RecordedRequest[] = [];

  constructor() {
    for (const [route, body] of buildDefaultResponses()) {
      this.setDefaultResponse(route, body);
    }
  }

  readonly adapter: AxiosAdapter = async config => {
    const request = toRecordedRequest(config);
    this.requests.push(request);

    const { status, data } = await Promise.race([
      this.findHandler(request.route)(request),
      rejectOnAbort(config),
    ]);
    const response = {
      status,
      data: updateServerTime(data),
      config,
      statusText: '',
      headers: {},
    };
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    }
    return response;
  };

  setResponse(
    route: Route,
    body: ((request: RecordedRequest) => unknown) | object | null = null,
  ): void {
    this.setHandler(route, async request => ({
      status: 200,
      data: typeof body === 'function' ? body(request) : body,
    }));
  }

  /** Applies only when no other handler matches route. */
  setDefaultResponse(route: Route, data: unknown): void {
    this.handlers.push({ route, handler: async () => ({ status: 200, data }) });
  }

  setError(route: Route, error: FakeError): void {
    this.setHandler(route, async () => toErrorResponse(error));
  }

  setTimeoutError(route: Route): void {
    this.setHandler(route, () =>
      Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)),
    );
  }

  setConnectionError(route: Route): void {
    this.setHandler(route, rejectConnection);
  }

  /** Requests to route stay pending until the test settles the result. */
  deferResponse(route: Route): DeferredResponse {
    let settle: (response: FakeResponse) => void;
    const response = new Promise<FakeResponse>(resolve => {
      settle = resolve;
    });
    this.setHandler(route, () => response);
    return {
      resolve: data => settle({ status: 200, data }),
      reject: error => settle(toErrorResponse(error)),
    };
  }

  /** Without route, returns every request. */
  getRequests(route?: Route): RecordedRequest[] {
    return this.requests.filter(
      request => route === undefined || matchesRoute(route, request.route),
    );
  }

  private setHandler(route: Route, handler: Handler): void {
    this.handlers.unshift({ route, handler });
  }

  private findHandler(requestRoute: string): Handler {
    if (!this.isReachable) {
      return rejectConnection;
    }
    const match = this.handlers.find(({ route }) =>
      matchesRoute(route, requestRoute),
    );
    return match?.handler ?? respondNotFound;
  }
}

function matchesRoute(route: Route, requestRoute: string): boolean {
  return new RegExp(`^${route.replace(/\*/g, '[^/]+')}$`).test(requestRoute);
}

function toRecordedRequest(
  config: InternalAxiosRequestConfig,
): RecordedRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
    timeoutMs: config.timeout,
    onUploadProgress: config.onUploadProgress,
  };
}

/** Advances the factories' serverTime, which would otherwise set the clock back. */
function updateServerTime(data: unknown): unknown {
  if (getServerTimeField(data) !== TEST_TIME) {
    return data;
  }
  return {
    ...(data as object),
    serverTime: getTestTime(getMonotonicTimeMs() / 1000),
  };
}

function toErrorResponse({ status, ...body }: FakeError): FakeResponse {
  return { status, data: { details: {}, ...body } };
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
}

function rejectConnection(): Promise<never> {
  return Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK),
  );
}

async function respondNotFound({
  route,
}: RecordedRequest): Promise<FakeResponse> {
  return toErrorResponse({
    status: 404,
    code: 'not_found',
    message: `FakeApi has no response for ${route}`,
  });
}
