import {createFakeWidgetPublisher} from '@/dev/fakes/createFakeWidgetPublisher';

export function createTestWidgetServices(device) {
  return {widgetPublisher: createFakeWidgetPublisher(device)};
}
