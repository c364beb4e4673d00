import { useEffect } from 'react';

import { connectRealtime } from '../../store/network/realtimeThunks';
import { selectIsVerified } from '../../store/session/accountSlice';
import { selectTokenVersion } from '../../store/session/authSlice';
import { selectIsAppActive } from '../../store/ui/appStateSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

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
