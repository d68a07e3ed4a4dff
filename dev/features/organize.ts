import type {OrganizeServices} from '@/services/features/organize';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeOrganizeServices(
  _device: FakeDevice,
): OrganizeServices {
  return {};
}
