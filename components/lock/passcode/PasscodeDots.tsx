import {range} from 'es-toolkit/math';
import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {RADIUS} from '@/constants/theme';
import {MIN_PASSCODE_LENGTH} from '@/domain/lock/passcode';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatCount} from '@/utils/numberFormat';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP_DURATION_MS = 55;

type PasscodeDotsProps = {
  digitCount: number;
  /** The dots shake each time that this increases. */
  rejectionCount: number;
};

/** The number of empty dots does not reveal the length of the passcode. */
export function PasscodeDots({
  digitCount,
  rejectionCount,
}: PasscodeDotsProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: shakeOffset.get()}],
  }));

  useEffect(() => {
    if (rejectionCount > 0) {
      const steps = SHAKE_OFFSETS.map(offset =>
        withTiming(offset, {duration: SHAKE_STEP_DURATION_MS}),
      );
      shakeOffset.set(withSequence(...steps));
    }
  }, [rejectionCount, shakeOffset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${formatCount(digitCount, 'digit', locale)} entered`}
      style={[styles.row, shakeStyle]}
    >
      {range(Math.max(digitCount, MIN_PASSCODE_LENGTH)).map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            {borderColor: colors.accent},
            index < digitCount && {backgroundColor: colors.accent},
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center', gap: 14},
  dot: {width: 13, height: 13, borderWidth: 1.5, borderRadius: RADIUS.round},
});
