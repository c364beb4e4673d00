import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';

import { getDataTime, type QueryResult } from '../../services/queryResult';
import { useIsOffline } from '../useIsOffline';

const MAXIMUM_AGE_ON_FOCUS_MS = 5_000;

/** Receives the time of the data on the focused screen while the app is offline. */
export const DataTimeContext = createContext<(dataTime: string | null) => void>(
  () => {},
);

/** Refetches old data when its screen regains focus, and dates it while offline. */
export function useQueryFreshness(query: QueryResult<unknown>): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const setDataTime = useContext(DataTimeContext);
  const dataTime = getDataTime(query.currentData);

  const refetchOldData = useEffectEvent(() => {
    const ageMs = Date.now() - (query.startedTimeStamp ?? Date.now());
    if (ageMs > MAXIMUM_AGE_ON_FOCUS_MS) {
      query.refetch();
    }
  });

  useEffect(
    () => navigation.addListener('focus', () => refetchOldData()),
    [navigation],
  );

  useEffect(() => {
    if (isFocused && isOffline && dataTime !== null) {
      setDataTime(dataTime);
      return () => setDataTime(null);
    }
  }, [dataTime, isFocused, isOffline, setDataTime]);
}
