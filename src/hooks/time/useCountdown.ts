import type { Timestamp } from '../../utils/format/formatDate';
import { useServerTimeSelector } from './useServerTime';

/**
 * Returns the milliseconds until targetTime on the server clock, or 0 after it.
 * The caller renders each second, so call it in the component that shows the text.
 */
export function useCountdown(targetTime: Timestamp): number {
  const targetTimeMs = new Date(targetTime).getTime();

  return useServerTimeSelector(serverTimeMs =>
    Math.max(targetTimeMs - serverTimeMs, 0),
  );
}
