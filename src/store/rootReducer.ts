import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '../device/types';
import { api } from '../services/api';
import { offlineCacheSlice } from './cache/offlineCacheSlice';
import { listingDraftsSlice } from './listing/listingDraftsSlice';
import { uploadsSlice } from './listing/uploadsSlice';
import { connectivitySlice } from './network/connectivitySlice';
import { serverClockSlice } from './network/serverClockSlice';
import {
  createOfflineCachePersistConfig,
  createRootPersistConfig,
} from './persistConfig';
import { accountSlice } from './session/accountSlice';
import { authSlice } from './session/authSlice';
import { confirmationCodeSlice } from './session/confirmationCodeSlice';
import { appearanceSlice } from './ui/appearanceSlice';
import { appStateSlice } from './ui/appStateSlice';
import { toastsSlice } from './ui/toastsSlice';
import { topUpSlice } from './ui/topUpSlice';

export const sliceReducers = {
  api: api.reducer,
  account: accountSlice.reducer,
  appearance: appearanceSlice.reducer,
  appState: appStateSlice.reducer,
  auth: authSlice.reducer,
  confirmationCode: confirmationCodeSlice.reducer,
  connectivity: connectivitySlice.reducer,
  listingDrafts: listingDraftsSlice.reducer,
  offlineCache: offlineCacheSlice.reducer,
  serverClock: serverClockSlice.reducer,
  toasts: toastsSlice.reducer,
  topUp: topUpSlice.reducer,
  uploads: uploadsSlice.reducer,
};

export function createRootReducer(storage: KeyValueStorage): Reducer {
  const reducer = combineReducers({
    ...sliceReducers,
    offlineCache: persistReducer(
      createOfflineCachePersistConfig(storage),
      sliceReducers.offlineCache,
    ),
  });
  return persistReducer(
    createRootPersistConfig<ReturnType<typeof reducer>>(storage),
    reducer,
  );
}
