import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {IndexLabels} from '@/components/library/IndexLabels';
import {DURATION_MS, RADIUS, SHADOW, SPACING} from '@/constants/theme';
import type {DaySection} from '@/domain/daySections';
import {INDEX_COLUMN_WIDTH, type IndexColumn} from '@/domain/grid/indexColumns';
import {useTheme} from '@/hooks/useTheme';

type IndexPanelProps = {column: IndexColumn; sections: readonly DaySection[]};

const VERTICAL_PADDING = SPACING.xs;

/** The months or the days of the date index, floating above the thumbnails. */
export function IndexPanel({column, sections}: IndexPanelProps): ReactNode {
  const {colors} = useTheme();

  return (
    <Animated.View
      aria-hidden
      testID={`date-index-${column.level}`}
      entering={FadeIn.duration(DURATION_MS.short)}
      style={[
        styles.panel,
        {
          left: column.left,
          top: column.top - VERTICAL_PADDING,
          backgroundColor: colors.cardBackground,
        },
      ]}
    >
      <View style={{height: column.entries.length * column.slotHeight}}>
        <IndexLabels column={column} sections={sections} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    width: INDEX_COLUMN_WIDTH,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
});
