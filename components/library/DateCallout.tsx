import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {DURATION_MS, RADIUS, SHADOW, SPACING} from '@/constants/theme';
import type {DayKey} from '@/domain/dayKey';
import {getCalloutFrame, type IndexColumn} from '@/domain/grid/indexColumns';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatDay} from '@/utils/dateFormat';

type DateCalloutProps = {
  dayKey: DayKey;
  column: IndexColumn;
  indexHeight: number;
  onPress: () => void;
};

/** The current date, beside the active entry of `column`. */
export function DateCallout({
  dayKey,
  column,
  indexHeight,
  onPress,
}: DateCalloutProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const frame = getCalloutFrame(column, indexHeight, useGridMetrics());

  return (
    <AppPressable
      aria-label="Choose a month or day"
      onPress={onPress}
      style={[styles.touchTarget, frame]}
    >
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.short)}
        style={[styles.surface, {backgroundColor: colors.buttonBackground}]}
      >
        <AppText variant="control" color="buttonLabel">
          {formatDay(dayKey, 'medium', locale)}
        </AppText>
      </Animated.View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {position: 'absolute', justifyContent: 'center'},
  surface: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.floating,
  },
});
