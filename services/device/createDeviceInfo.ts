import Constants from 'expo-constants';
import {getCalendars, getLocales} from 'expo-localization';
import {Dimensions, Platform} from 'react-native';

import type {DeviceInfo} from '@/services/deviceInfo';

/** Android's `sw600dp` qualifier; the smallest iPad is 744 points wide. */
const MIN_TABLET_SCREEN_WIDTH = 600;

export function createDeviceInfo(): DeviceInfo {
  const screen = Dimensions.get('screen');
  // expo-localization numbers weekdays from 1, which is Sunday.
  const firstWeekday: number = getCalendars()[0].firstWeekday ?? 1;

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    isTablet: Math.min(screen.width, screen.height) >= MIN_TABLET_SCREEN_WIDTH,
    locale: getLocales()[0].languageTag,
    firstWeekday: firstWeekday - 1,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
