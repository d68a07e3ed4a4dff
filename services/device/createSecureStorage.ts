import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
} from 'expo-secure-store';

import type {SecureStorage} from '@/services/secureStorage';

/** iOS can launch the app for a background task while the device is locked. */
const OPTIONS: SecureStoreOptions = {
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureStorage(): SecureStorage {
  return {
    getSecret: key => getItemAsync(key, OPTIONS),
    setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
  };
}
