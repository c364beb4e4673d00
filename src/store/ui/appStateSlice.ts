import { createSlice } from '@reduxjs/toolkit';

export const appStateSlice = createSlice({
  name: 'appState',
  initialState: { isActive: true },
  reducers: {
    appBackgrounded(state) {
      state.isActive = false;
    },
    appResumed(state) {
      state.isActive = true;
    },
  },
  selectors: { selectIsAppActive: state => state.isActive },
});

export const { appBackgrounded, appResumed } = appStateSlice.actions;
export const { selectIsAppActive } = appStateSlice.selectors;
