import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getDeviceClockOffsetMs } from '../../services/serverTime';
import { deviceSlept } from '../../store/network/serverClockSlice';
import { appBackgrounded, appResumed } from '../../store/ui/appStateSlice';
import { useAppDispatch } from '../useStore';

/** Reports each move to and from the background to the store. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let backgroundOffsetMs: number | null = null;

    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        backgroundOffsetMs = getDeviceClockOffsetMs();
        dispatch(appBackgrounded());
      } else if (status === 'active' && backgroundOffsetMs !== null) {
        // The monotonic clock stops in deep sleep. The device clock gives an
        // estimate of that time, which the next response corrects.
        const durationMs = getDeviceClockOffsetMs() - backgroundOffsetMs;
        backgroundOffsetMs = null;
        dispatch(deviceSlept({ durationMs: Math.max(durationMs, 0) }));
        dispatch(appResumed());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
