import {AccessibilityInfo, Dimensions, PixelRatio} from 'react-native';

import type {Accessibility} from '@/services/accessibility';

export function createAccessibility(): Accessibility {
  return {
    getFontScale: () => PixelRatio.getFontScale(),
    subscribeToFontScale: listener => {
      const subscription = Dimensions.addEventListener('change', () =>
        listener(PixelRatio.getFontScale()),
      );
      return () => subscription.remove();
    },
    focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
