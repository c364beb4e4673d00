import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './authSlice';

interface ConfirmationCodeState {
  /** Server time of the last code that was requested after registration. */
  sentAtMs: number | null;
}

const initialState: ConfirmationCodeState = { sentAtMs: null };

/** Persisted, because Android can end the process while the user reads their mail. */
export const confirmationCodeSlice = createSlice({
  name: 'confirmationCode',
  initialState,
  reducers: {
    confirmationCodeSent(state, action: PayloadAction<number>) {
      state.sentAtMs = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectCodeSentAtMs: state => state.sentAtMs },
});

export const { confirmationCodeSent } = confirmationCodeSlice.actions;
export const { selectCodeSentAtMs } = confirmationCodeSlice.selectors;
