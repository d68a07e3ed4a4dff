import {createFakeBiometrics} from '@/dev/fakes/createFakeBiometrics';
import {createFakeSecureRandom} from '@/dev/fakes/createFakeSecureRandom';
import {createFakeSecureStorage} from '@/dev/fakes/createFakeSecureStorage';
import {createFakeSystemBars} from '@/dev/fakes/createFakeSystemBars';

export function createTestLockServices(device) {
  return {
    biometrics: createFakeBiometrics(device),
    secureRandom: createFakeSecureRandom(),
    secureStorage: createFakeSecureStorage(device),
    systemBars: createFakeSystemBars(),
  };
}
