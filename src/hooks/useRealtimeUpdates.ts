import { useEffect } from 'react';

import { selectIsVerified } from '../store/accountSlice';
import { selectIsAppActive } from '../store/appStateSlice';
import { selectTokenVersion } from '../store/authSlice';
import { connectRealtime } from '../store/realtimeThunks';
import { useAppDispatch, useAppSelector } from './useStore';

/** Keeps the socket open while a verified account has the app in the foreground. */
export function useRealtimeUpdates(): void {
  const dispatch = useAppDispatch();
  const isVerified = useAppSelector(selectIsVerified);
  const isAppActive = useAppSelector(selectIsAppActive);
  const tokenVersion = useAppSelector(selectTokenVersion);

  useEffect(() => {
    if (isVerified && isAppActive) {
      return dispatch(connectRealtime());
    }
  }, [dispatch, isAppActive, isVerified, tokenVersion]);
}
