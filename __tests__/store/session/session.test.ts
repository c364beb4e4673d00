import { api } from '../../../src/services/api';
import { selectPartner } from '../../../src/store/session/accountSlice';
import { selectAuthStatus } from '../../../src/store/session/authSlice';
import {
  signOut,
  startSession,
} from '../../../src/store/session/sessionThunks';
import { BID_ROUTE, buildLeadingAuction } from '../../support/auctionDetail';
import { buildPartner } from '../../support/factories/partners';
import { createFakeDevice } from '../../support/fakeDevice';
import { createTestContext, TOKEN } from '../../support/testContext';
import { advanceTime, flushUpdates } from '../../support/timers';

const UNAUTHENTICATED = {
  status: 401,
  code: 'unauthenticated',
  message: 'Please sign in again.',
} as const;
const signInRequest = { email: 'asha@example.com', code: '123456' };

async function createSignedInContext() {
  const context = createTestContext();
  await flushUpdates();
  return context;
}

it('removes the token when the server rejects it', async () => {
  const { store, fakeApi, device } = await createSignedInContext();
  fakeApi.setError('GET /me', UNAUTHENTICATED);

  await store.dispatch(api.endpoints.getMe.initiate());

  expect(selectAuthStatus(store.getState())).toBe('signedOut');
  expect(await device.tokenStorage.getToken()).toBeNull();
});

it('ignores a late 401 for a token that has been replaced', async () => {
  const { store, fakeApi } = await createSignedInContext();
  const lateResponse = fakeApi.deferResponse('GET /me');
  const request = store.dispatch(api.endpoints.getMe.initiate());
  await flushUpdates();
  await store.dispatch(
    startSession({ token: 'new-token', partner: buildPartner() }),
  );

  lateResponse.reject(UNAUTHENTICATED);
  await request;

  expect(selectAuthStatus(store.getState())).toBe('signedIn');
});

it('ignores a 401 while a code is being exchanged for a new token', async () => {
  const { store, fakeApi } = await createSignedInContext();
  fakeApi.deferResponse('POST /auth/verify');
  fakeApi.setError('GET /me', UNAUTHENTICATED);
  void store.dispatch(api.endpoints.verifyCode.initiate({ signInRequest }));

  await store.dispatch(api.endpoints.getMe.initiate());

  expect(selectAuthStatus(store.getState())).toBe('signedIn');
});

it('stays signed in after a wrong code', async () => {
  const { store, fakeApi } = await createSignedInContext();
  fakeApi.setError('POST /auth/verify', {
    ...UNAUTHENTICATED,
    code: 'invalid_code',
  });

  await store.dispatch(api.endpoints.verifyCode.initiate({ signInRequest }));

  expect(selectAuthStatus(store.getState())).toBe('signedIn');
});

it('revokes the token at sign-out', async () => {
  const { store, fakeApi } = await createSignedInContext();

  await store.dispatch(signOut());

  expect(fakeApi.getRequests('POST /auth/sign-out')).toMatchObject([
    { authorization: `Bearer ${TOKEN}` },
  ]);
});

it('signs out when the server is unreachable', async () => {
  const { store, fakeApi, device } = await createSignedInContext();
  fakeApi.isReachable = false;

  await store.dispatch(signOut());

  expect(selectPartner(store.getState())).toBeNull();
  expect(await device.tokenStorage.getToken()).toBeNull();
});

it("keeps a late bid response out of the next account's cache", async () => {
  const { store, fakeApi } = await createSignedInContext();
  const { getAuction, placeBid } = api.endpoints;
  const auctionId = 'auction-1';
  const lateResponse = fakeApi.deferResponse(BID_ROUTE);
  void store.dispatch(
    placeBid.initiate({ auctionId, bidRequest: { amount: 50_000 } }),
  );
  await flushUpdates();
  await store.dispatch(signOut());
  const partner = buildPartner({ id: 'partner-2' });
  await store.dispatch(startSession({ token: 'other-token', partner }));
  await store.dispatch(getAuction.initiate({ auctionId }));

  lateResponse.resolve({ auction: buildLeadingAuction() });
  await flushUpdates();

  const { data } = getAuction.select({ auctionId })(store.getState());
  expect(data?.myBidStatus).toBeNull();
});

it('keeps the token out of unencrypted storage', async () => {
  const { store, fakeApi, device } = await createSignedInContext();
  fakeApi.setResponse('POST /auth/verify', {
    token: TOKEN,
    partner: buildPartner(),
  });

  await store.dispatch(api.endpoints.verifyCode.initiate({ signInRequest }));
  await advanceTime(10_000);

  const storedState = device.keyValueStorage.getStoredText();
  expect(storedState).toContain('Asha Kulkarni');
  expect(storedState).not.toContain(TOKEN);
});

it('starts signed out when the keychain cannot be read', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.tokenStorage, 'getToken')
    .mockRejectedValue(new Error('Keystore error'));

  const { store } = createTestContext({ device, partner: null });
  await flushUpdates();

  expect(selectAuthStatus(store.getState())).toBe('signedOut');
});
