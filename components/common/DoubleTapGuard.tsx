import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTimeout} from '@/hooks/useTimeout';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Absorbs the second tap of a double tap whose first tap mounted its parent. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
