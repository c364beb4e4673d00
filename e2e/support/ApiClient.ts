import type { APIRequestContext } from '@playwright/test';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

/** Calls the server with an optional session token, and throws on an error response. */
export class ApiClient {
  constructor(
    private readonly requestContext: APIRequestContext,
    private readonly token?: string,
  ) {}

  withToken(token: string): ApiClient {
    return new ApiClient(this.requestContext, token);
  }

  get<Body>(path: string, params?: Record<string, string>): Promise<Body> {
    return this.sendRequest('GET', path, { params });
  }

  post<Body>(path: string, data?: object): Promise<Body> {
    return this.sendRequest('POST', path, { data });
  }

  put<Body>(path: string, data?: object): Promise<Body> {
    return this.sendRequest('PUT', path, { data });
  }

  async sendRequest<Body>(
    method: string,
    path: string,
    options?: RequestOptions,
  ): Promise<Body> {
    const response = await this.requestContext.fetch(path, {
      ...options,
      method,
      headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
    });
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned ${response.status()}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : (undefined as Body);
  }
}
