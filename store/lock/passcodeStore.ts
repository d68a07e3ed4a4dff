import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  hashPasscode,
  isValidPasscode,
  isValidPasscodeHash,
  SALT_BYTE_COUNT,
} from '@/domain/lock/passcode';
import type {Services} from '@/services/services';

export type PasscodeStore = StoreApi<{
  /** Read once at launch, so that a keychain error cannot prevent an unlock. */
  passcodeHash: string | null;
  /** Rejects, and keeps the previous passcode, if the hash cannot be stored. */
  savePasscode: (passcode: string) => Promise<void>;
  restoreState: () => Promise<void>;
}>;

export const PASSCODE_HASH_KEY = 'vitrine.passcodeHash';

export function createPasscodeStore({
  secureStorage,
  secureRandom,
  logger,
}: Pick<Services, 'secureStorage' | 'secureRandom' | 'logger'>): PasscodeStore {
  return createStore(set => ({
    passcodeHash: null,
    savePasscode: async passcode => {
      if (!isValidPasscode(passcode)) {
        throw new Error(`Invalid passcode of length=${passcode.length}`);
      }
      const saltBytes = secureRandom.getRandomBytes(SALT_BYTE_COUNT);
      const passcodeHash = hashPasscode(passcode, saltBytes);
      await secureStorage.setSecret(PASSCODE_HASH_KEY, passcodeHash);
      set({passcodeHash});
    },
    restoreState: async () => {
      try {
        const passcodeHash = await secureStorage.getSecret(PASSCODE_HASH_KEY);
        if (passcodeHash !== null && isValidPasscodeHash(passcodeHash)) {
          set({passcodeHash});
        }
      } catch (error) {
        logger.logError(
          `Failed to read secret key=${PASSCODE_HASH_KEY}`,
          error,
        );
      }
    },
  }));
}
