import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStore } from '../types';

const getService = (key: string) => `org.nyas.admin.${key}`;

export const keystore: KeyValueStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getService(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getService(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keystore did not store key "${key}"`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getService(key) });
  },
};
