import {useStore} from 'zustand';

import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useStores} from '@/hooks/useStores';
import type {BiometricMethod} from '@/services/biometrics';

/** The method that can end a lock; null unless it is enrolled and enabled. */
export function useUnlockBiometricMethod(): BiometricMethod | null {
  const {biometricsStore} = useStores();
  const {method, isEnrolled} = useStore(biometricsStore);
  const {settings} = useLockSettings();
  return isEnrolled && settings.isBiometricsEnabled ? method : null;
}
