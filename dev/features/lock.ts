import type {LockServices} from '@/services/features/lock';

import {createFakeBiometrics} from '@/dev/fakes/createFakeBiometrics';
import {createFakeSecureRandom} from '@/dev/fakes/createFakeSecureRandom';
import {createFakeSecureStorage} from '@/dev/fakes/createFakeSecureStorage';
import {createFakeSystemBars} from '@/dev/fakes/createFakeSystemBars';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeLockServices(device: FakeDevice): LockServices {
  return {
    biometrics: createFakeBiometrics(device),
    secureRandom: createFakeSecureRandom(),
    secureStorage: createFakeSecureStorage(device),
    systemBars: createFakeSystemBars(),
  };
}
