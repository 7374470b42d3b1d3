import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '@/shared/services';

/** Android's Keystore can lose a key, and its item then fails to decrypt on every read. */
function ignoreUndecryptableItem(error: { code?: string }): false {
  if (Platform.OS === 'android' && error.code === ERROR_CODE.INTERNAL_ERROR) {
    return false;
  }
  throw error;
}

export const keychainStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: `sadu.${key}` }).catch(ignoreUndecryptableItem);
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: `sadu.${key}`,
      // Readable during a call with the screen locked, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: `sadu.${key}` });
  },
};
