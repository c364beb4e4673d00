import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';

import { isNetworkError, toApiError, type ApiError } from './apiError';
import {
  connectionFailed,
  responseReceived,
  tokenRejected,
} from './requestActions';
import { createClockSample, getMonotonicTimeMs } from './serverTime';
import type { ServiceContext } from './serviceContext';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'timeout' | 'signal' | 'onUploadProgress'
> {
  url: string;
  body?: unknown;
}

/** invalid_code also has status 401, but says nothing about the token. */
const TOKEN_ERROR_CODES = ['unauthenticated', 'account_suspended'];

export async function sendRequest(
  { body, ...config }: ApiRequest,
  { dispatch, extra, signal }: BaseQueryApi,
): Promise<QueryReturnValue<unknown, ApiError, undefined>> {
  // RTK Query types extra as unknown. createStore passes the ServiceContext.
  const context = extra as ServiceContext;
  const { token } = context;
  const sentAtMs = getMonotonicTimeMs();

  try {
    const { data } = await context.httpClient.request<unknown>({
      signal,
      ...config,
      data: body,
      headers: getAuthorizationHeaders(token),
    });
    dispatch(
      responseReceived({ clockSample: createClockSample(data, sentAtMs) }),
    );
    return { data };
  } catch (cause) {
    const error = toApiError(cause);
    if (isNetworkError(error)) {
      dispatch(connectionFailed());
    }
    if (error.kind === 'response') {
      dispatch(responseReceived({ clockSample: null }));
      const isCurrentToken = token !== null && token === context.token;
      if (isCurrentToken && TOKEN_ERROR_CODES.includes(error.code)) {
        dispatch(tokenRejected({ message: error.message }));
      }
    }
    return { error };
  }
}

export function getAuthorizationHeaders(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}
