import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {
  DURATION_MS,
  MIN_TOUCH_TARGET,
  RADIUS,
  SHADOW,
  SPACING,
} from '@/constants/theme';
import type {DayKey} from '@/domain/dayKey';
import {DAY_HEADER_HEIGHT} from '@/domain/grid/gridLayout';
import {
  getActiveLabelY,
  INDEX_COLUMN_PITCH,
  type IndexColumn,
} from '@/domain/grid/indexColumns';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatDay} from '@/utils/dateFormat';

type DateCalloutProps = {
  dayKey: DayKey;
  column: IndexColumn;
  onPress: () => void;
};

/** The current date, beside the active entry of `column`. */
export function DateCallout({
  dayKey,
  column,
  onPress,
}: DateCalloutProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const left = column.left + INDEX_COLUMN_PITCH + SPACING.xs;
  // The sticky day header stays uncovered.
  const top = Math.max(
    getActiveLabelY(column) - MIN_TOUCH_TARGET / 2,
    DAY_HEADER_HEIGHT,
  );

  return (
    <AppPressable
      aria-label="Choose a month or day"
      onPress={onPress}
      style={[styles.touchTarget, {left, top}]}
    >
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.short)}
        style={[styles.surface, {backgroundColor: colors.buttonBackground}]}
      >
        <AppText
          variant="control"
          color="buttonLabel"
          maxFontSizeMultiplier={1.3}
        >
          {formatDay(dayKey, 'medium', locale)}
        </AppText>
      </Animated.View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  surface: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.floating,
  },
});
