import { api } from '../../../src/services/api';
import {
  MAXIMUM_ENTRY_COUNT,
  responseCached,
  selectCachedData,
} from '../../../src/store/cache/offlineCacheSlice';
import { selectPartner } from '../../../src/store/session/accountSlice';
import {
  signOut,
  startSession,
} from '../../../src/store/session/sessionThunks';
import {
  selectThemePreference,
  themePreferenceChanged,
} from '../../../src/store/ui/appearanceSlice';
import { appBackgrounded } from '../../../src/store/ui/appStateSlice';
import { buildAuction } from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { buildPartner } from '../../support/factories/partners';
import { createFakeDevice, type FakeDevice } from '../../support/fakeDevice';
import { createTestContext } from '../../support/testContext';
import { flushUpdates } from '../../support/timers';

const { auctions, getAuction } = api.endpoints;
const auctionId = 'auction-1';

async function createContextWithSavedData() {
  const context = createTestContext();
  context.fakeApi.setResponse('GET /auctions', buildPage([buildAuction()]));
  await flushUpdates();
  await context.store.dispatch(auctions.initiate({}));
  await context.store.dispatch(getAuction.initiate({ auctionId }));
  context.store.dispatch(appBackgrounded());
  return context;
}

async function restartOffline(device: FakeDevice) {
  const { store, fakeApi } = createTestContext({ device, partner: null });
  fakeApi.isReachable = false;
  await flushUpdates();
  return store;
}

it('keeps a list and an opened detail across a restart', async () => {
  const { device } = await createContextWithSavedData();
  const store = await restartOffline(device);

  const list = await store.dispatch(auctions.initiate({}));
  const detail = await store.dispatch(getAuction.initiate({ auctionId }));

  expect(list.data?.pages[0]?.items).toMatchObject([{ id: auctionId }]);
  expect(detail).toMatchObject({
    data: { id: auctionId },
    error: { kind: 'connection' },
  });
});

it("does not show one account's data to another", async () => {
  const { device } = await createContextWithSavedData();
  const store = await restartOffline(device);
  await store.dispatch(
    startSession({
      token: 'other-token',
      partner: buildPartner({ id: 'partner-2' }),
    }),
  );

  const detail = await store.dispatch(getAuction.initiate({ auctionId }));

  expect(detail.data).toBeUndefined();
});

it("erases the account's data from storage at sign-out", async () => {
  const { store, device } = await createContextWithSavedData();

  await store.dispatch(signOut());

  expect(await device.keyValueStorage.getItem('persist:root')).not.toMatch(
    /Asha|Enfield/,
  );
});

it('drops the oldest entry when it is full', () => {
  const { store } = createTestContext();

  for (let index = 0; index <= MAXIMUM_ENTRY_COUNT; index += 1) {
    store.dispatch(responseCached({ key: `key-${index}`, data: index }));
  }

  expect(selectCachedData(store.getState(), 'key-0')).toBeUndefined();
  expect(selectCachedData(store.getState(), 'key-1')).toBe(1);
});

it('discards state that another storage version wrote', async () => {
  const device = createFakeDevice({ token: 'stored-token' });
  const storedState = {
    account: JSON.stringify({ partner: buildPartner() }),
    _persist: JSON.stringify({ version: 0, rehydrated: true }),
  };
  await device.keyValueStorage.setItem(
    'persist:root',
    JSON.stringify(storedState),
  );

  const store = await restartOffline(device);

  expect(selectPartner(store.getState())).toBeNull();
});

it('keeps the theme preference across sign-out and a restart', async () => {
  const { store, device } = await createContextWithSavedData();
  store.dispatch(themePreferenceChanged('dark'));
  await store.dispatch(signOut());

  const restartedStore = await restartOffline(device);

  expect(selectThemePreference(restartedStore.getState())).toBe('dark');
});
