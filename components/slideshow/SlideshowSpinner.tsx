import {type ReactNode, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTheme} from '@/hooks/useTheme';
import {useTimeout} from '@/hooks/useTimeout';

/** A local image decodes sooner, so starting on one flashes no spinner. */
const SPINNER_DELAY_MS = 600;

export function SlideshowSpinner(): ReactNode {
  const {colors} = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);

  if (!isVisible) {
    return null;
  }

  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.textOnMedia}
      style={StyleSheet.absoluteFill}
    />
  );
}
