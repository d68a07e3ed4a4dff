import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {
  MIN_TOUCH_TARGET,
  RADIUS,
  SHADOW,
  SPACING,
  SPRING_CONFIG,
} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type SegmentedControlProps<Value extends string> = {
  /** The accessibility label of the group. */
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const {colors} = useTheme();
  const selectedIndex = values.indexOf(selectedValue);
  const thumbIndex = useDerivedValue(() =>
    withSpring(selectedIndex, SPRING_CONFIG),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${thumbIndex.get() * 100}%`}],
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, {backgroundColor: colors.segmentTrack}]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              width: `${100 / values.length}%`,
              backgroundColor: colors.segmentThumb,
            },
            thumbStyle,
          ]}
        />
      </View>
      {values.map(value => (
        <AppPressable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onChange(value)}
          style={styles.segment}
        >
          <AppText
            variant="control"
            color={value === selectedValue ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
          >
            {valueLabels[value]}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  control: {flexDirection: 'row', paddingHorizontal: TRACK_PADDING},
  track: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.round,
  },
  thumb: {flex: 1, borderRadius: RADIUS.round, boxShadow: SHADOW.control},
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
