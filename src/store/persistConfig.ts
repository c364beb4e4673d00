import type { PersistConfig } from 'redux-persist';

import type { KeyValueStorage } from '../device/types';
import { uploadsTransform } from './listing/uploadsSlice';
import type { RootState } from './types';

/** Increase this when a persisted slice or a cached response changes shape. */
const STORAGE_VERSION = 1;
/** redux-persist serializes one changed slice per interval and writes after the last. */
const SLICE_INTERVAL_MS = 250;

/** A slice that holds an account's data must reset itself on sessionEnded. */
const PERSISTED_SLICES: (keyof RootState)[] = [
  'account',
  'appearance',
  'confirmationCode',
  'listingDrafts',
  'offlineCache',
  'uploads',
  'topUp',
];

export function createPersistConfig(
  storage: KeyValueStorage,
): PersistConfig<RootState> {
  return {
    key: 'root',
    storage,
    version: STORAGE_VERSION,
    whitelist: PERSISTED_SLICES,
    transforms: [uploadsTransform],
    throttle: SLICE_INTERVAL_MS,
    // After the default timeout of 5 s, a slow read would discard the stored state.
    timeout: 0,
    migrate: async storedState =>
      storedState?._persist.version === STORAGE_VERSION
        ? storedState
        : undefined,
  };
}
