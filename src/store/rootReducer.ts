import { combineSlices } from '@reduxjs/toolkit';

import { api } from '../services/api';
import { offlineCacheSlice } from './cache/offlineCacheSlice';
import { listingDraftsSlice } from './listing/listingDraftsSlice';
import { uploadsSlice } from './listing/uploadsSlice';
import { connectivitySlice } from './network/connectivitySlice';
import { serverClockSlice } from './network/serverClockSlice';
import { accountSlice } from './session/accountSlice';
import { authSlice } from './session/authSlice';
import { confirmationCodeSlice } from './session/confirmationCodeSlice';
import { appearanceSlice } from './ui/appearanceSlice';
import { appStateSlice } from './ui/appStateSlice';
import { toastsSlice } from './ui/toastsSlice';
import { topUpSlice } from './ui/topUpSlice';

export const rootReducer = combineSlices(
  api,
  accountSlice,
  appearanceSlice,
  appStateSlice,
  authSlice,
  confirmationCodeSlice,
  connectivitySlice,
  listingDraftsSlice,
  offlineCacheSlice,
  serverClockSlice,
  toastsSlice,
  uploadsSlice,
  topUpSlice,
);
