import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { responseReceived } from '../../services/requestActions';
import {
  getDeviceClockOffsetMs,
  getMonotonicTimeMs,
} from '../../services/serverTime';
import type { RootState } from '../types';

export const serverClockSlice = createSlice({
  name: 'serverClock',
  // The device clock is the only estimate until the first response arrives.
  initialState: () => ({ serverOffsetMs: getDeviceClockOffsetMs() }),
  reducers: {
    deviceSlept(state, action: PayloadAction<{ durationMs: number }>) {
      state.serverOffsetMs += action.payload.durationMs;
    },
  },
  extraReducers: builder => {
    builder.addCase(responseReceived, (state, { payload: { clockSample } }) => {
      if (clockSample === null) {
        return;
      }
      // A slow response is imprecise, so it must not move an offset that it agrees with.
      const errorMs = clockSample.serverOffsetMs - state.serverOffsetMs;
      if (Math.abs(errorMs) > clockSample.uncertaintyMs) {
        state.serverOffsetMs = clockSample.serverOffsetMs;
      }
    });
  },
  selectors: { selectServerOffsetMs: state => state.serverOffsetMs },
});

export const { deviceSlept } = serverClockSlice.actions;
export const { selectServerOffsetMs } = serverClockSlice.selectors;

/** Not a selector: the result changes while state stays the same. */
export function getServerTimeMs(state: RootState): number {
  return Math.round(getMonotonicTimeMs() + selectServerOffsetMs(state));
}
