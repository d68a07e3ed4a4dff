import {createBiometrics} from '@/services/device/createBiometrics';
import {createSecureRandom} from '@/services/device/createSecureRandom';
import {createSecureStorage} from '@/services/device/createSecureStorage';
import {createSystemBars} from '@/services/device/createSystemBars';
import type {LockServices} from '@/services/features/lock';
import type {CoreServices} from '@/services/services';

export function createDeviceLockServices(_core: CoreServices): LockServices {
  return {
    biometrics: createBiometrics(),
    secureRandom: createSecureRandom(),
    secureStorage: createSecureStorage(),
    systemBars: createSystemBars(),
  };
}
