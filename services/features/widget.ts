import type {WidgetPublisher} from '@/services/widgetPublisher';

export type WidgetServices = {
  /** Null on Android, which has no widget. */
  widgetPublisher: WidgetPublisher | null;
};
