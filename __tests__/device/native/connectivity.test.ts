import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '../../../src/device/native/connectivity';

const API_URL = 'https://api.example.com';
const netInfo = jest.mocked(NetInfo);

it('probes the API in place of the default host', () => {
  createConnectivity(API_URL);

  expect(netInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${API_URL}/health`,
      reachabilityMethod: 'GET',
    }),
  );
});

it.each([
  [200, true],
  [503, false],
])('maps the probe status %d to reachable: %s', async (status, expected) => {
  createConnectivity(API_URL);
  const configuration = netInfo.configure.mock.lastCall?.[0];

  const isReachable = await configuration?.reachabilityTest?.(
    new Response(null, { status }),
  );

  expect(isReachable).toBe(expected);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports %j as connected: %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);

  netInfo.addEventListener.mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivity(API_URL).subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
