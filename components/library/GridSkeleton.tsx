import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {GRID_GAP, RADIUS} from '@/constants/theme';
import {useGridColumns} from '@/hooks/library/useGridColumns';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const SECTION_ROW_COUNT = 2;
const TITLE_MARGIN = 15;

/** The placeholder for one day that is not loaded yet. */
export function SkeletonSection(): ReactNode {
  const {columnCount, cellSize} = useGridColumns();
  const {headerHeight} = useGridMetrics();

  return (
    <View>
      <Skeleton
        style={[styles.title, {height: headerHeight - 2 * TITLE_MARGIN}]}
      />
      {range(SECTION_ROW_COUNT).map(rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {range(columnCount).map(columnIndex => (
            <Skeleton key={columnIndex} style={[styles.cell, cellSize]} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function GridSkeleton(): ReactNode {
  const {height} = useWindowLayout();
  const {cellSize} = useGridColumns();
  const {headerHeight, yearColumnWidth} = useGridMetrics();
  const sectionHeight = headerHeight + SECTION_ROW_COUNT * cellSize.height;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading photos"
      style={styles.container}
    >
      <View style={[styles.dateIndex, {width: yearColumnWidth}]}>
        <Skeleton style={styles.track} />
      </View>
      <View>
        {range(Math.ceil(height / sectionHeight)).map(sectionIndex => (
          <SkeletonSection key={sectionIndex} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  dateIndex: {alignItems: 'center'},
  track: {
    flex: 1,
    width: 3,
    marginVertical: TITLE_MARGIN,
    borderRadius: RADIUS.round,
  },
  title: {
    width: 120,
    marginVertical: TITLE_MARGIN,
    borderRadius: RADIUS.round,
  },
  row: {flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP},
  cell: {borderRadius: RADIUS.thumbnail},
});
