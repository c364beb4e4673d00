import { useEffect, useState } from 'react';

import { type DevServerState, fetchDevServerState } from './devServerClient';

const POLL_INTERVAL_MS = 1500;

/** Polls the dev server. Returns null while it is unreachable. */
export function useDevServerState(): DevServerState | null {
  const [state, setState] = useState<DevServerState | null>(null);

  useEffect(() => {
    function refreshState(): void {
      fetchDevServerState().then(setState, () => setState(null));
    }

    refreshState();
    const intervalId = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return state;
}
