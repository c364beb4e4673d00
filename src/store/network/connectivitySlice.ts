import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  connectionFailed,
  responseReceived,
} from '../../services/requestActions';

const OFFLINE_FAILURE_COUNT = 2;

const initialState = { hasNetwork: true, consecutiveFailureCount: 0 };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(connectionFailed, state => {
        state.consecutiveFailureCount += 1;
      })
      // A response overrides the OS, which can report no network after a resume.
      .addCase(responseReceived, () => initialState);
  },
  selectors: {
    selectIsOffline: state =>
      !state.hasNetwork ||
      state.consecutiveFailureCount >= OFFLINE_FAILURE_COUNT,
  },
});

export const { networkChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
