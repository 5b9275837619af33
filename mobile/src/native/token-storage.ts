import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services/device-services';
import { keyValueStorage } from './key-value-storage';

const KEYCHAIN_ITEM = { service: 'org.lucerna.app.refresh-token' };

// An iOS keychain item survives an uninstall and keyValueStorage does not, so an item without this
// marker belongs to a previous installation.
const MARKER_KEY = 'keychain.hasRefreshToken';

export const tokenStorage: TokenStorage = {
  async readRefreshToken() {
    if ((await keyValueStorage.getItem(MARKER_KEY)) === null) {
      await resetGenericPassword(KEYCHAIN_ITEM);
      return null;
    }
    const credentials = await getGenericPassword(KEYCHAIN_ITEM);
    return credentials ? credentials.password : null;
  },

  async writeRefreshToken(refreshToken) {
    const result = await setGenericPassword('refreshToken', refreshToken, {
      ...KEYCHAIN_ITEM,
      // Background fetch reads the token while the phone is locked. No other device can restore it.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword failed for service "${KEYCHAIN_ITEM.service}"`);
    await keyValueStorage.setItem(MARKER_KEY, 'true');
  },

  async clearRefreshToken() {
    await keyValueStorage.removeItem(MARKER_KEY);
    await resetGenericPassword(KEYCHAIN_ITEM);
  },
};
