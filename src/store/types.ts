import type {
  StateFromReducersMapObject,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ServiceContext } from '../services/serviceContext';
import type { sliceReducers } from './rootReducer';

export type RootState = StateFromReducersMapObject<typeof sliceReducers>;

export type AppDispatch = ThunkDispatch<
  RootState,
  ServiceContext,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ServiceContext,
  UnknownAction
>;

export type StartListening = TypedStartListening<RootState, AppDispatch>;
