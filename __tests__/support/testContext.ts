import type { PartnerProfile } from '../../src/services/generatedApi';
import { createStore, type AppStore } from '../../src/store/createStore';
import { startSession } from '../../src/store/session/sessionThunks';
import { buildPartner } from './factories/partners';
import { FakeApi } from './FakeApi';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { FakeRealtimeServer } from './FakeRealtimeServer';
import { installFakeTimers } from './timers';

export const API_URL = 'https://api.motoboli.test';
export const TOKEN = 'test-token';

export interface TestOptions {
  /** Defaults to a verified partner. With null, only the device's token applies. */
  partner?: PartnerProfile | null;
  fakeApi?: FakeApi;
  device?: FakeDevice;
}

export interface TestContext {
  store: AppStore;
  fakeApi: FakeApi;
  device: FakeDevice;
  realtime: FakeRealtimeServer;
}

/** Creates the real store with fake adapters, and installs fake timers. */
export function createTestContext({
  partner = buildPartner(),
  fakeApi = new FakeApi(),
  device = createFakeDevice(),
}: TestOptions = {}): TestContext {
  installFakeTimers();
  const realtime = new FakeRealtimeServer();
  const store = createStore({
    device,
    apiUrl: API_URL,
    httpAdapter: fakeApi.adapter,
    createSocket: realtime.createSocket,
  });

  if (partner !== null) {
    fakeApi.setDefaultResponse('GET /me', partner);
    void store.dispatch(startSession({ token: TOKEN, partner }));
  }
  return { store, fakeApi, device, realtime };
}
