import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { getResponseError } from '../../services/apiError';
import {
  createNewDraft,
  NEW_DRAFT_ID,
  type ListingDraft,
  type ListingStep,
  type ListingValues,
} from '../../services/listing/listingDraft';
import { sessionEnded } from '../session/authSlice';

interface ListingDraftsState {
  [NEW_DRAFT_ID]: ListingDraft;
  [draftId: string]: ListingDraft;
}

type DraftAction<Payload> = PayloadAction<{ draftId: string } & Payload>;

const initialState: ListingDraftsState = { [NEW_DRAFT_ID]: createNewDraft() };

const { createAuction, createVehicle, getVehicle, updateVehicle } =
  api.endpoints;

export const listingDraftsSlice = createSlice({
  name: 'listingDrafts',
  initialState,
  reducers: {
    draftOpened(drafts, { payload: draft }: PayloadAction<ListingDraft>) {
      drafts[draft.id] = draft;
    },
    draftEdited(
      drafts,
      { payload }: DraftAction<{ values: Partial<ListingValues> }>,
    ) {
      const draft = drafts[payload.draftId];
      if (draft) {
        Object.assign(draft.values, payload.values);
        draft.isModified = true;
      }
    },
    draftStepChanged(drafts, { payload }: DraftAction<{ step: ListingStep }>) {
      const draft = drafts[payload.draftId];
      if (draft) {
        draft.step = payload.step;
      }
    },
    draftSaved(drafts, { payload: draftId }: PayloadAction<string>) {
      const draft = drafts[draftId];
      if (draft) {
        draft.isModified = false;
      }
    },
    draftClosed(drafts, { payload: draftId }: PayloadAction<string>) {
      delete drafts[draftId];
    },
    newDraftReset(drafts) {
      drafts[NEW_DRAFT_ID] = createNewDraft(drafts[NEW_DRAFT_ID].values);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(createVehicle.matchFulfilled, (drafts, { payload }) => {
        drafts[NEW_DRAFT_ID].vehicleId = payload.id;
      })
      .addMatcher(getVehicle.matchRejected, (drafts, { payload, meta }) => {
        const draft = drafts[NEW_DRAFT_ID];
        if (
          draft.vehicleId === meta.arg.originalArgs.vehicleId &&
          getResponseError(payload)?.code === 'not_found'
        ) {
          draft.vehicleId = null;
          draft.isVehicleExpired = true;
        }
      })
      .addMatcher(updateVehicle.matchFulfilled, (drafts, { payload }) => {
        const source = drafts[payload.id]?.source;
        if (source) {
          source.vehicleVersion = payload.version;
        }
      })
      .addMatcher(createAuction.matchPending, (drafts, { meta }) => {
        const request = meta.arg.originalArgs.auctionCreateRequest;
        Object.values(drafts)
          .find(draft => draft.vehicleId === request.vehicleId)
          ?.sentRequests.push(request);
      });
  },
  selectors: {
    selectDraft: (drafts, draftId: string) => drafts[draftId],
    selectNewDraft: drafts => drafts[NEW_DRAFT_ID],
  },
});

export const {
  draftOpened,
  draftEdited,
  draftStepChanged,
  draftSaved,
  draftClosed,
  newDraftReset,
} = listingDraftsSlice.actions;
export const { selectDraft, selectNewDraft } = listingDraftsSlice.selectors;
