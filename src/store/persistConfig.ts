import type { PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '../device/types';
import type { OfflineCacheState } from './cache/offlineCacheSlice';
import { listingDraftsSlice } from './listing/listingDraftsSlice';
import { uploadsSlice, uploadsTransform } from './listing/uploadsSlice';
import { accountSlice } from './session/accountSlice';
import { confirmationCodeSlice } from './session/confirmationCodeSlice';
import { appearanceSlice } from './ui/appearanceSlice';
import { topUpSlice } from './ui/topUpSlice';

/** Increase this when a persisted slice or a cached response changes shape. */
const STORAGE_VERSION = 1;

/** The responses of one screen arrive within this period and share a write. */
const OFFLINE_CACHE_THROTTLE_MS = 1_000;

/** A slice that holds an account's data must reset itself on sessionEnded. */
const PERSISTED_SLICES = [
  accountSlice,
  appearanceSlice,
  confirmationCodeSlice,
  listingDraftsSlice,
  topUpSlice,
  uploadsSlice,
];

export function createRootPersistConfig<State>(
  storage: KeyValueStorage,
): PersistConfig<State> {
  return {
    ...createBaseConfig<State>('root', storage),
    whitelist: PERSISTED_SLICES.map(slice => slice.name),
    transforms: [uploadsTransform],
  };
}

/** redux-persist rewrites a whole key on any change, so the large cache has its own. */
export function createOfflineCachePersistConfig(
  storage: KeyValueStorage,
): PersistConfig<OfflineCacheState> {
  return {
    ...createBaseConfig<OfflineCacheState>('offlineCache', storage),
    throttle: OFFLINE_CACHE_THROTTLE_MS,
  };
}

function createBaseConfig<State>(
  key: string,
  storage: KeyValueStorage,
): PersistConfig<State> {
  return {
    key,
    storage,
    version: STORAGE_VERSION,
    // After the default timeout of 5 s, a slow read would discard the stored state.
    timeout: 0,
    migrate: async storedState =>
      storedState?._persist.version === STORAGE_VERSION
        ? storedState
        : undefined,
  };
}
