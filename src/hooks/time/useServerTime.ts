import { useCallback, useSyncExternalStore } from 'react';

import { getTickTimeMs, subscribeToTicks } from '../../services/secondTimer';
import {
  getServerTimeMs,
  selectServerOffsetMs,
} from '../../store/network/serverClockSlice';
import { selectIsAppActive } from '../../store/ui/appStateSlice';
import { useAppSelector, useAppStore } from '../useStore';

/** Returns a function that reads the server time in epoch ms. Never causes a render. */
export function useGetServerTime(): () => number {
  const store = useAppStore();

  return useCallback(() => getServerTimeMs(store.getState()), [store]);
}

/** Runs selectValue each second and renders only when its result changes. */
export function useServerTimeSelector<
  Value extends string | number | boolean | null,
>(selectValue: (serverTimeMs: number) => Value): Value {
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  const isAppActive = useAppSelector(selectIsAppActive);

  return useSyncExternalStore(
    isAppActive ? subscribeToTicks : skipSubscription,
    () => selectValue(Math.round(getTickTimeMs() + serverOffsetMs)),
  );
}

function skipSubscription(): () => void {
  return () => {};
}
