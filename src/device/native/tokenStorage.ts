import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage, TokenStorage } from '../types';

const KEYCHAIN_SERVICE = 'com.motoboli.session';
const KEYCHAIN_USERNAME = 'session';

// An iOS keychain item survives an uninstall and keyValueStorage does not, so a
// token without this flag belongs to an earlier installation.
const INSTALLATION_FLAG_KEY = 'hasStoredToken';

export function createTokenStorage(
  keyValueStorage: KeyValueStorage,
): TokenStorage {
  async function getToken(): Promise<string | null> {
    try {
      if ((await keyValueStorage.getItem(INSTALLATION_FLAG_KEY)) === null) {
        await removeToken();
        return null;
      }
      const credentials = await getGenericPassword({
        service: KEYCHAIN_SERVICE,
      });
      return credentials ? credentials.password : null;
    } catch {
      // Android can invalidate the Keystore key. The next sign-in replaces the item.
      return null;
    }
  }

  async function setToken(token: string): Promise<void> {
    const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (result === false) {
      throw new Error(
        `The keychain did not store the ${KEYCHAIN_SERVICE} item`,
      );
    }
    await keyValueStorage.setItem(INSTALLATION_FLAG_KEY, 'true');
  }

  async function removeToken(): Promise<void> {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  }

  return { getToken, setToken, removeToken };
}
