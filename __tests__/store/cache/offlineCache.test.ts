import { api } from '../../../src/services/api';
import { NEW_DRAFT_ID } from '../../../src/services/listing/listingDraft';
import { toVehicleValues } from '../../../src/services/listing/vehicleForm';
import {
  MAXIMUM_ENTRY_COUNT,
  responseCached,
  selectCachedData,
} from '../../../src/store/cache/offlineCacheSlice';
import type { AppStore } from '../../../src/store/createStore';
import { draftEdited } from '../../../src/store/listing/listingDraftsSlice';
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
import {
  AUCTION_ROUTE,
  buildAuctionWithBid,
} from '../../support/auctionDetail';
import { buildAuction } from '../../support/factories/auctions';
import { buildPage } from '../../support/factories/pages';
import { buildPartner } from '../../support/factories/partners';
import { buildVehicle } from '../../support/factories/vehicles';
import { createFakeDevice, type FakeDevice } from '../../support/fakeDevice';
import { createTestContext } from '../../support/testContext';
import { advanceTime, flushUpdates } from '../../support/timers';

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

  expect(device.keyValueStorage.getStoredText()).not.toMatch(/Asha|Enfield/);
});

it('erases a listing draft from storage at sign-out', async () => {
  const { store, device } = await createContextWithSavedData();
  const vehicle = toVehicleValues(buildVehicle({ model: 'Shine' }));
  store.dispatch(draftEdited({ draftId: NEW_DRAFT_ID, values: { vehicle } }));
  await advanceTime(5_000);
  expect(device.keyValueStorage.getStoredText()).toContain('Shine');

  await store.dispatch(signOut());

  expect(device.keyValueStorage.getStoredText()).not.toContain('Shine');
});

it('keeps bank details out of storage', async () => {
  const { store, fakeApi, device } = await createContextWithSavedData();
  fakeApi.setResponse('GET /withdrawals/saved-account', {
    account: {
      accountHolder: 'Asha Kulkarni',
      accountNumber: '000098765432',
      ifsc: 'HDFC0001234',
    },
  });

  await store.dispatch(api.endpoints.getSavedBankAccount.initiate());
  await advanceTime(5_000);

  expect(device.keyValueStorage.getStoredText()).not.toContain('000098765432');
});

describe('writes to storage', () => {
  async function createContextWithStorageSpy() {
    const context = await createContextWithSavedData();
    await advanceTime(5_000);
    const setItem = jest.spyOn(context.device.keyValueStorage, 'setItem');
    return { ...context, setItem };
  }

  async function refetchAuction(store: AppStore) {
    await store.dispatch(
      getAuction.initiate({ auctionId }, { forceRefetch: true }),
    );
    await advanceTime(5_000);
  }

  it('skips a response that is unchanged', async () => {
    const { store, setItem } = await createContextWithStorageSpy();

    await refetchAuction(store);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('saves a response that has a new price', async () => {
    const { store, fakeApi, device } = await createContextWithSavedData();
    fakeApi.setResponse(AUCTION_ROUTE, buildAuctionWithBid(51_234));

    await refetchAuction(store);

    expect(device.keyValueStorage.getStoredText()).toContain('51234');
  });

  it('saves the time of an unchanged response a minute later', async () => {
    const { store, device } = await createContextWithSavedData();
    await advanceTime(60_000);

    await refetchAuction(store);

    expect(device.keyValueStorage.getStoredText()).toContain('T10:31:00');
  });

  it('skips search results', async () => {
    const { store, setItem } = await createContextWithStorageSpy();

    await store.dispatch(auctions.initiate({ search: 'enfield' }));
    await advanceTime(5_000);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('does not rewrite the saved responses when another slice changes', async () => {
    const { store, setItem } = await createContextWithStorageSpy();

    store.dispatch(themePreferenceChanged('dark'));
    await advanceTime(5_000);

    expect(setItem.mock.calls).toEqual([
      ['persist:root', expect.not.stringContaining('Enfield')],
    ]);
  });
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
