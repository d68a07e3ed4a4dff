import type {ImportServices} from '@/services/features/import';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeImportServices(_device: FakeDevice): ImportServices {
  return {};
}
