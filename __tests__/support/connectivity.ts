import { act } from '@testing-library/react-native';

import type { TestContext } from './testContext';
import { flushUpdates } from './timers';

/** Disconnects the device and makes every request fail. */
export async function disconnectNetwork({
  fakeApi,
  device,
}: TestContext): Promise<void> {
  fakeApi.isReachable = false;
  act(() => device.connectivity.setConnected(false));
  await flushUpdates();
}

export async function reconnectNetwork({
  fakeApi,
  device,
}: TestContext): Promise<void> {
  fakeApi.isReachable = true;
  act(() => device.connectivity.setConnected(true));
  await flushUpdates();
}
