import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {IndexLabels} from '@/components/library/IndexLabels';
import {DURATION_MS, RADIUS, SHADOW, SPACING} from '@/constants/theme';
import type {DaySection} from '@/domain/daySections';
import {INDEX_COLUMN_GAP, type IndexColumns} from '@/domain/grid/indexColumns';
import {useTheme} from '@/hooks/useTheme';

type IndexPanelProps = {columns: IndexColumns; sections: readonly DaySection[]};

const VERTICAL_PADDING = SPACING.xs;

/** The months and the days of the date index, floating above the thumbnails. */
export function IndexPanel({columns, sections}: IndexPanelProps): ReactNode {
  const {colors} = useTheme();
  const {month, day} = columns;
  const contentTop = Math.min(month.frame.y, day.frame.y);

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(DURATION_MS.short)}
      style={[
        styles.panel,
        {
          left: month.frame.x,
          top: contentTop - VERTICAL_PADDING,
          backgroundColor: colors.cardBackground,
        },
      ]}
    >
      <View style={[styles.separator, {backgroundColor: colors.separator}]} />
      {[month, day].map(column => (
        <View
          key={column.level}
          testID={`date-index-${column.level}`}
          style={{
            width: column.frame.width,
            height: column.frame.height,
            marginTop: column.frame.y - contentTop,
          }}
        >
          <IndexLabels column={column} sections={sections} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    flexDirection: 'row',
    gap: INDEX_COLUMN_GAP,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  separator: {
    position: 'absolute',
    top: SPACING.md,
    bottom: SPACING.md,
    left: '50%',
    width: 1,
  },
});
