import type {WidgetServices} from '@/services/features/widget';

import {createFakeWidgetPublisher} from '@/dev/fakes/createFakeWidgetPublisher';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeWidgetServices(device: FakeDevice): WidgetServices {
  return {widgetPublisher: createFakeWidgetPublisher(device)};
}
