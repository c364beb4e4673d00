import type { StartListening } from '../types';
import { appResumed } from '../ui/appStateSlice';
import { networkChanged, selectIsOffline } from './connectivitySlice';
import { probeServer, refreshAllQueries } from './networkThunks';

export function addRefreshListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appResumed,
    effect: (_action, { dispatch }) => {
      dispatch(probeServer());
      dispatch(refreshAllQueries());
    },
  });

  // The first report comes at launch, so the clock is synchronised before sign-in.
  startListening({
    actionCreator: networkChanged,
    effect: (_action, { dispatch }) => dispatch(probeServer()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(previousState) && !selectIsOffline(state),
    effect: (_action, { dispatch }) => dispatch(refreshAllQueries()),
  });
}
