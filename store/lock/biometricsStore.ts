import {createStore, type StoreApi} from 'zustand/vanilla';

import type {BiometricPrompt, BiometricSupport} from '@/services/biometrics';
import type {Services} from '@/services/services';

export type BiometricsStore = StoreApi<
  BiometricSupport & {
    /** Resolves to false after any failure, and while a prompt is open. */
    authenticateOwner: (prompt: BiometricPrompt) => Promise<boolean>;
    cancelAuthentication: () => void;
    startSync: () => void;
  }
>;

export function createBiometricsStore({
  biometrics,
  appLifecycle,
  logger,
}: Pick<Services, 'biometrics' | 'appLifecycle' | 'logger'>): BiometricsStore {
  return createStore(set => {
    let isPromptOpen = false;

    async function refreshSupport(): Promise<void> {
      try {
        set(await biometrics.getBiometricSupport());
      } catch (error) {
        logger.logError('Failed to read the biometric support', error);
      }
    }

    return {
      method: null,
      isEnrolled: false,
      authenticateOwner: async prompt => {
        if (isPromptOpen) {
          return false;
        }
        isPromptOpen = true;
        try {
          return await biometrics.authenticateOwner(prompt);
        } catch (error) {
          logger.logError('Failed to show the biometric prompt', error);
          return false;
        } finally {
          isPromptOpen = false;
          // The owner may just have refused the Face ID permission.
          void refreshSupport();
        }
      },
      cancelAuthentication: () => {
        if (isPromptOpen) {
          biometrics
            .cancelAuthentication()
            .catch((error: unknown) =>
              logger.logError('Failed to close the biometric prompt', error),
            );
        }
      },
      startSync: () => {
        void refreshSupport();
        // Enrollment changes in the system's settings.
        appLifecycle.subscribeToForeground(isForeground => {
          if (isForeground) {
            void refreshSupport();
          }
        });
      },
    };
  });
}
