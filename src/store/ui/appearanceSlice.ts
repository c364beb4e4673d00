import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '../../theme/ThemeProvider';

interface AppearanceState {
  themePreference: ThemePreference;
}

const initialState: AppearanceState = { themePreference: 'system' };

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    themePreferenceChanged(state, action: PayloadAction<ThemePreference>) {
      state.themePreference = action.payload;
    },
  },
  selectors: { selectThemePreference: state => state.themePreference },
});

export const { themePreferenceChanged } = appearanceSlice.actions;
export const { selectThemePreference } = appearanceSlice.selectors;
