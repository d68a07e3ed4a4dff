import type {LockServices} from '@/services/features/lock';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeLockServices(_device: FakeDevice): LockServices {
  return {};
}
