import { getAuthorizationHeaders } from '../../services/baseQuery';
import type { SignInResult } from '../../services/generatedApi';
import type { AppThunk } from '../types';
import { partnerSignedIn } from './accountSlice';
import { sessionEnded, sessionStarted } from './authSlice';

/** Needs no network, so that a cold start while offline stays signed in. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { tokenStorage } = context.device;
    // Signing in again replaces a keychain entry that cannot be read.
    context.token = await tokenStorage.getToken().catch(() => null);
    dispatch(
      context.token === null
        ? sessionEnded({ message: null })
        : sessionStarted(),
    );
  };
}

export function startSession({
  token,
  partner,
}: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    context.token = token;
    dispatch(partnerSignedIn(partner));
    dispatch(sessionStarted());
    await context.device.tokenStorage.setToken(token);
  };
}

/** The Sign in screen shows message, if there is one. */
export function endSession(message: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    context.token = null;
    dispatch(sessionEnded({ message }));
    await context.device.tokenStorage.removeToken();
  };
}

/** Signs out at once, even when the server cannot be reached to revoke the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, token }) => {
    // Ending the session aborts every RTK Query request, so this one bypasses it.
    const revocation = httpClient.post('/auth/sign-out', undefined, {
      headers: getAuthorizationHeaders(token),
    });
    await Promise.allSettled([revocation, dispatch(endSession(null))]);
  };
}
