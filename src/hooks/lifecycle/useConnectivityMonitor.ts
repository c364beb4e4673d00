import { useEffect } from 'react';

import { OFFLINE_PROBE_INTERVAL_MS } from '../../config/network';
import { useDevice } from '../../device/DeviceContext';
import { networkChanged } from '../../store/network/connectivitySlice';
import { probeServer } from '../../store/network/networkThunks';
import { selectIsAppActive } from '../../store/ui/appStateSlice';
import { useIsOffline } from '../useIsOffline';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Reports the network state to the store, and probes the server while offline. */
export function useConnectivityMonitor(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useDevice();
  const isOffline = useIsOffline();
  const isAppActive = useAppSelector(selectIsAppActive);

  useEffect(
    () =>
      connectivity.subscribe(isConnected =>
        dispatch(networkChanged(isConnected)),
      ),
    [connectivity, dispatch],
  );

  useEffect(() => {
    if (!isOffline || !isAppActive) {
      return;
    }
    const interval = setInterval(
      () => dispatch(probeServer()),
      OFFLINE_PROBE_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [dispatch, isAppActive, isOffline]);
}
