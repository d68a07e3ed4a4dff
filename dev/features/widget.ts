import type {WidgetServices} from '@/services/features/widget';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeWidgetServices(_device: FakeDevice): WidgetServices {
  return {};
}
