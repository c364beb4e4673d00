import { createAction } from '@reduxjs/toolkit';

import type { ClockSample } from './serverTime';

export const responseReceived = createAction<{
  clockSample: ClockSample | null;
}>('request/responseReceived');

export const connectionFailed = createAction('request/connectionFailed');

export const tokenRejected = createAction<{ message: string }>(
  'request/tokenRejected',
);
