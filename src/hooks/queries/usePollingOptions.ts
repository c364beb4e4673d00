import { useIsFocused } from '@react-navigation/native';

import { LIST_POLLING_INTERVAL_MS } from '../../config/network';
import { selectIsAppActive } from '../../store/ui/appStateSlice';
import { useAppSelector } from '../useStore';

/** Query options that poll while the screen is visible. An intervalMs of 0 never polls. */
export function usePollingOptions(intervalMs = LIST_POLLING_INTERVAL_MS): {
  pollingInterval: number;
} {
  const isScreenFocused = useIsFocused();
  const isAppActive = useAppSelector(selectIsAppActive);

  return { pollingInterval: isScreenFocused && isAppActive ? intervalMs : 0 };
}
