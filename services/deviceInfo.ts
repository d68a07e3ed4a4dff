export type DeviceInfo = {
  platform: 'ios' | 'android';
  isTablet: boolean;
  /** A BCP 47 language tag. */
  locale: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  appVersion: string;
};
