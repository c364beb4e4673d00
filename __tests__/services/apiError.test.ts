import { AxiosError, type AxiosResponse } from 'axios';

import {
  getErrorMessage,
  isOutcomeUnknown,
  toApiError,
} from '../../src/services/apiError';

function buildAxiosError(status: number, data: unknown): AxiosError {
  const response = { status, data } as AxiosResponse;
  return new AxiosError('Failed', undefined, undefined, null, response);
}

it("keeps the server's code, message and details", () => {
  const body = {
    code: 'too_low',
    message: 'Minimum bid ₹50,000',
    details: { minimumBid: 50_000 },
  };

  expect(toApiError(buildAxiosError(409, body))).toEqual({
    kind: 'response',
    status: 409,
    ...body,
  });
});

it.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'connection'],
  [AxiosError.ERR_CANCELED, 'unexpected'],
])('classifies %s as %s', (code, kind) => {
  expect(toApiError(new AxiosError('Failed', code))).toEqual({ kind });
});

it("classifies a proxy's error page as a connection error", () => {
  const error = buildAxiosError(502, '<html>Bad Gateway</html>');

  expect(toApiError(error)).toEqual({ kind: 'connection' });
});

it('never shows the text of a programming error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});

it.each([
  { error: { kind: 'timeout' }, expected: true },
  { error: { kind: 'response', status: 503 }, expected: true },
  { error: { kind: 'response', status: 409 }, expected: false },
])('isOutcomeUnknown is $expected for $error', ({ error, expected }) => {
  expect(isOutcomeUnknown(error)).toBe(expected);
});
