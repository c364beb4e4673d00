import { AxiosError, isAxiosError } from 'axios';

import { i18n } from '../locales/i18n';
import type { ErrorBody } from './generatedApi';

/** The server answered with its error body. */
export type ResponseError = { kind: 'response'; status: number } & ErrorBody;

export type ApiError =
  ResponseError | { kind: 'timeout' | 'connection' | 'unexpected' };

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<unknown>(error) || error.code === AxiosError.ERR_CANCELED) {
    return { kind: 'unexpected' };
  }
  if (!error.response) {
    return {
      kind: error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'connection',
    };
  }
  const { status, data } = error.response;
  if (isErrorBody(data)) {
    return { kind: 'response', status, ...data };
  }
  // A 5xx status without the error body comes from a proxy that cannot reach the API.
  return { kind: status >= 500 ? 'connection' : 'unexpected' };
}

/** Returns null unless error carries the server's code, message and details. */
export function getResponseError(error: unknown): ResponseError | null {
  return isApiError(error) && error.kind === 'response' ? error : null;
}

export function isNetworkError(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.kind === 'timeout' || error.kind === 'connection')
  );
}

/** Only a 4xx response proves that the server did not apply a failed write. */
export function isOutcomeUnknown(error: unknown): boolean {
  const responseError = getResponseError(error);
  return responseError === null || responseError.status >= 500;
}

/** Returns text for the user: the server's message, or the cause of the failure. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return i18n.t('errors.unexpected');
  }
  return error.kind === 'response'
    ? error.message
    : i18n.t(`errors.${error.kind}`);
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}
