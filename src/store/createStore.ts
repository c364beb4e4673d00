import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Store,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore } from 'redux-persist';

import { api } from '../services/api';
import {
  createServiceContext,
  type ServiceOptions,
} from '../services/serviceContext';
import { addAuctionListeners } from './cache/auctionListeners';
import { addOfflineCacheListeners } from './cache/offlineCacheListeners';
import { draftStepChanged, newDraftReset } from './listing/listingDraftsSlice';
import { addUploadListeners } from './listing/uploadListeners';
import { uploadQueued, uploadRemoved } from './listing/uploadsSlice';
import { addRefreshListeners } from './network/refreshListeners';
import { createRootReducer } from './rootReducer';
import { partnerSignedIn } from './session/accountSlice';
import { sessionEnded } from './session/authSlice';
import { addSessionListeners } from './session/sessionListeners';
import { restoreSession } from './session/sessionThunks';
import type { AppDispatch, RootState } from './types';
import { appBackgrounded } from './ui/appStateSlice';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and starts to restore the persisted state and the session. */
export function createStore(options: ServiceOptions): AppStore {
  const { middleware: listenerMiddleware, startListening } =
    createListenerMiddleware<RootState, AppDispatch>();

  const store = configureStore({
    reducer: createRootReducer(options.device.keyValueStorage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createServiceContext(options) },
        // Both checks would traverse every cached page after each action.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          // The file of an upload can be a Blob.
          ignoredActions: [FLUSH, PERSIST, uploadQueued.type],
        },
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, () =>
    store.dispatch(restoreSession()),
  );

  addSessionListeners(startListening);
  addAuctionListeners(startListening);
  addOfflineCacheListeners(startListening);
  addRefreshListeners(startListening);
  addUploadListeners(startListening);
  // These changes must reach storage even if the OS ends the app straight away.
  startListening({
    matcher: isAnyOf(
      partnerSignedIn,
      sessionEnded,
      appBackgrounded,
      draftStepChanged,
      newDraftReset,
      uploadQueued,
      uploadRemoved,
    ),
    effect: () => persistor.flush(),
  });

  return store;
}
