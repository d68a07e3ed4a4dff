import type {PreviewServices} from '@/services/features/preview';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakePreviewServices(
  _device: FakeDevice,
): PreviewServices {
  return {};
}
