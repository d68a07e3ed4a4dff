import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {RADIUS} from '@/constants/theme';
import type {DaySection} from '@/domain/daySections';
import {
  getLabelOffset,
  type IndexColumn,
  isLabelVisible,
} from '@/domain/grid/indexColumns';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatIndexLabel} from '@/utils/gridLabels';

type IndexLabelsProps = {column: IndexColumn; sections: readonly DaySection[]};

export function IndexLabels({column, sections}: IndexLabelsProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const metrics = useGridMetrics();
  const height = metrics.indexLabelHeight;

  return column.entries.map((entry, entryIndex) => {
    if (!isLabelVisible(column, entryIndex, metrics)) {
      return null;
    }
    const isActive = entryIndex === column.activeEntryIndex;
    const {dayKey} = sections[entry.startIndex];
    return (
      <View
        key={entryIndex}
        style={[
          styles.label,
          {top: getLabelOffset(column, entryIndex) - height / 2, height},
          isActive && {backgroundColor: colors.accent},
        ]}
      >
        <AppText
          variant="labelStrong"
          color={isActive ? 'buttonLabel' : 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatIndexLabel(dayKey, column.level, locale)}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 5,
    right: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    // A label can unmount during a drag, which would cancel a touch on it.
    pointerEvents: 'none',
  },
});
