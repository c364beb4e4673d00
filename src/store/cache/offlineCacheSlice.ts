import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../session/authSlice';

export const MAXIMUM_ENTRY_COUNT = 60;

interface OfflineCacheEntry {
  /** The partner's id and RTK Query's cache key. */
  key: string;
  data: unknown;
}

export interface OfflineCacheState {
  /** Ordered from the most recently saved entry to the least. */
  entries: OfflineCacheEntry[];
}

const initialState: OfflineCacheState = { entries: [] };

/** Outlives RTK Query's cache, which drops an entry soon after its screen closes. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    responseCached(state, { payload }: PayloadAction<OfflineCacheEntry>) {
      const otherEntries = state.entries.filter(
        ({ key }) => key !== payload.key,
      );
      state.entries = [payload, ...otherEntries].slice(0, MAXIMUM_ENTRY_COUNT);
    },
    offlineCacheCleared: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectCachedData: ({ entries }, key: string) =>
      entries.find(entry => entry.key === key)?.data,
  },
});

export const { responseCached, offlineCacheCleared } =
  offlineCacheSlice.actions;
export const { selectCachedData } = offlineCacheSlice.selectors;
