import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import type { PartnerProfile } from '../../services/generatedApi';
import { sessionEnded } from './authSlice';

export type AccessLevel = 'anonymous' | 'unverified' | 'partner' | 'operator';

interface AccountState {
  partner: PartnerProfile | null;
}

const initialState: AccountState = { partner: null };

const isProfileResponse = isAnyOf(
  api.endpoints.getMe.matchFulfilled,
  api.endpoints.resubmitDetails.matchFulfilled,
  api.endpoints.changeEmail.matchFulfilled,
);

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    partnerSignedIn(state, action: PayloadAction<PartnerProfile>) {
      state.partner = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(isProfileResponse, (state, action) => {
        state.partner = action.payload;
      });
  },
  selectors: {
    selectPartner: state => state.partner,
    selectIsVerified: state => state.partner?.status === 'verified',
    selectAccessLevel({ partner }): AccessLevel {
      if (partner === null) {
        return 'anonymous';
      }
      return partner.status === 'verified' ? partner.role : 'unverified';
    },
  },
});

export const { partnerSignedIn } = accountSlice.actions;
export const { selectPartner, selectIsVerified, selectAccessLevel } =
  accountSlice.selectors;
