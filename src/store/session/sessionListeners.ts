import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { tokenRejected } from '../../services/requestActions';
import type { RootState, StartListening } from '../types';
import { sessionEnded } from './authSlice';
import { endSession, startSession } from './sessionThunks';

const isSignInResponse = isAnyOf(
  api.endpoints.verifyCode.matchFulfilled,
  api.endpoints.registerPartner.matchFulfilled,
);

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    matcher: isSignInResponse,
    effect: ({ payload }, { dispatch }) => dispatch(startSession(payload)),
  });

  startListening({
    actionCreator: tokenRejected,
    effect: async ({ payload }, { dispatch, getState }) => {
      // Confirming an address revokes the old token before the new one arrives.
      if (!isVerifyingCode(getState())) {
        await dispatch(endSession(payload.message));
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });
}

function isVerifyingCode(state: RootState): boolean {
  return Object.values(state.api.mutations).some(
    mutation =>
      mutation?.status === 'pending' &&
      mutation.endpointName === api.endpoints.verifyCode.name,
  );
}
