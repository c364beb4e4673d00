import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TopUpDetail } from '../../services/generatedApi';
import { sessionEnded } from '../session/authSlice';

type TopUpSnapshot = Pick<TopUpDetail, 'id' | 'status'>;

interface TopUpOrigin {
  topUpId: string;
  auctionId: string;
}

interface TopUpState {
  /** Persisted, because Android can end the app while a UPI app is in front. */
  origin: TopUpOrigin | null;
  dismissedBanner: TopUpSnapshot | null;
}

const initialState: TopUpState = { origin: null, dismissedBanner: null };

export const topUpSlice = createSlice({
  name: 'topUp',
  initialState,
  reducers: {
    topUpStartedFromAuction(state, action: PayloadAction<TopUpOrigin>) {
      state.origin = action.payload;
    },
    topUpBannerDismissed(state, { payload }: PayloadAction<TopUpSnapshot>) {
      state.dismissedBanner = { id: payload.id, status: payload.status };
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectReturnAuctionId: ({ origin }, topUpId: string) =>
      origin?.topUpId === topUpId ? origin.auctionId : undefined,
    /** A dismissed banner returns when the status of its top-up changes. */
    selectIsBannerDismissed: ({ dismissedBanner }, topUp: TopUpSnapshot) =>
      dismissedBanner?.id === topUp.id &&
      dismissedBanner.status === topUp.status,
  },
});

export const { topUpStartedFromAuction, topUpBannerDismissed } =
  topUpSlice.actions;
export const { selectReturnAuctionId, selectIsBannerDismissed } =
  topUpSlice.selectors;
