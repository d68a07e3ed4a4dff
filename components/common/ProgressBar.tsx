import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

/** `progress` is 0 to 1. */
type ProgressBarProps = {label: string; progress: number};

export function ProgressBar({label, progress}: ProgressBarProps): ReactNode {
  const {colors} = useTheme();
  const percentage = Math.round(progress * 100);
  // Translucent, so that it shows on the page, on a card and on a sheet.
  const trackColor = `${colors.accent}33`;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, {backgroundColor: trackColor}]}
    >
      <View
        style={[
          styles.bar,
          {width: `${percentage}%`, backgroundColor: colors.accent},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignSelf: 'stretch', height: 6, borderRadius: RADIUS.round},
});
