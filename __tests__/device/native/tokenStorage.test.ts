import * as Keychain from 'react-native-keychain';

import { createTokenStorage } from '../../../src/device/native/tokenStorage';
import type { TokenStorage } from '../../../src/device/types';
import { createFakeDevice } from '../../support/fakeDevice';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const service = 'com.motoboli.session';
const storedItem = { service, storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };
let tokenStorage: TokenStorage;

beforeEach(() => {
  keychain.setGenericPassword.mockResolvedValue(storedItem);
  keychain.getGenericPassword.mockResolvedValue({
    ...storedItem,
    username: 'session',
    password: 'token-1',
  });
  tokenStorage = createTokenStorage(createFakeDevice().keyValueStorage);
});

it('stores the token for this device only', async () => {
  await tokenStorage.setToken('token-1');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token-1',
    {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  );
});

it('returns the token that this installation stored', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('discards a token left by an earlier installation', async () => {
  const token = await tokenStorage.getToken();

  expect(token).toBeNull();
  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});

it('returns null when the keychain is empty', async () => {
  await tokenStorage.setToken('token-1');
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

it('returns null when the item cannot be decrypted', async () => {
  await tokenStorage.setToken('token-1');
  keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await tokenStorage.getToken()).toBeNull();
});

it('rejects when the keychain does not store the token', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.setToken('token-1')).rejects.toThrow(
    'did not store',
  );
});

it('removes the token from the keychain', async () => {
  await tokenStorage.removeToken();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
