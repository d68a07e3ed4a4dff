import type {MapServices} from '@/services/features/map';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeMapServices(_device: FakeDevice): MapServices {
  return {};
}
