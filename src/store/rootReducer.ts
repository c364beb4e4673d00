import { combineSlices } from '@reduxjs/toolkit';

import { api } from '../services/api';
import { accountSlice } from './accountSlice';
import { appearanceSlice } from './appearanceSlice';
import { appStateSlice } from './appStateSlice';
import { authSlice } from './authSlice';
import { confirmationCodeSlice } from './confirmationCodeSlice';
import { connectivitySlice } from './connectivitySlice';
import { listingDraftsSlice } from './listingDraftsSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { serverClockSlice } from './serverClockSlice';
import { toastsSlice } from './toastsSlice';
import { uploadsSlice } from './uploadsSlice';
import { topUpSlice } from './topUpSlice';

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
