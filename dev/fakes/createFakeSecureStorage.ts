import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import {hashPasscode, SALT_BYTE_COUNT} from '@/domain/lock/passcode';
import type {SecureStorage} from '@/services/secureStorage';
import {PASSCODE_HASH_KEY} from '@/store/lock/passcodeStore';

const KEY_PATTERN = /^[\w.-]+$/;

function getStorageKey(key: string): string {
  if (!KEY_PATTERN.test(key)) {
    throw new Error(`Invalid secure storage key=${key}`);
  }
  return `dev.keychain.${key}`;
}

/** The `passcode` parameter stands for a passcode set before the launch. */
export function createFakeSecureStorage(device: FakeDevice): SecureStorage {
  const {passcode} = device.parameters;

  return {
    getSecret: async key => {
      await device.beginCall('getSecret');
      const secret = await device.storage.getItem(getStorageKey(key));
      if (secret === null && key === PASSCODE_HASH_KEY && passcode) {
        return hashPasscode(passcode, new Uint8Array(SALT_BYTE_COUNT));
      }
      return secret;
    },
    setSecret: async (key, value) => {
      await device.beginCall('setSecret');
      await device.storage.setItem(getStorageKey(key), value);
    },
  };
}
