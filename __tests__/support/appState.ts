import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './timers';

/** Calls the listeners that were added to React Native's mock of AppState. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      listener(status);
    }
  });
  await flushUpdates();
}
