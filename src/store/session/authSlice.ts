import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Changes with the token, which is never part of the state. */
  tokenVersion: number;
  /** The server's reason for ending the last session. */
  signOutMessage: string | null;
}

const initialState: AuthState = {
  status: 'restoring',
  tokenVersion: 0,
  signOutMessage: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'signedIn';
      state.tokenVersion += 1;
      state.signOutMessage = null;
    },
    sessionEnded(state, action: PayloadAction<{ message: string | null }>) {
      state.status = 'signedOut';
      state.signOutMessage = action.payload.message;
    },
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectTokenVersion: state => state.tokenVersion,
    selectSignOutMessage: state => state.signOutMessage,
  },
});

export const { sessionStarted, sessionEnded } = authSlice.actions;
export const { selectAuthStatus, selectTokenVersion, selectSignOutMessage } =
  authSlice.selectors;
