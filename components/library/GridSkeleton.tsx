import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {GRID_GAP, RADIUS} from '@/constants/theme';
import {DAY_HEADER_HEIGHT} from '@/domain/grid/gridLayout';
import {INDEX_COLUMN_WIDTH} from '@/domain/grid/indexColumns';
import {useGridColumns} from '@/hooks/library/useGridColumns';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const SECTION_ROW_COUNT = 2;
const TITLE_HEIGHT = 14;
const TITLE_MARGIN = (DAY_HEADER_HEIGHT - TITLE_HEIGHT) / 2;

/** The placeholder for one day that is not loaded yet. */
export function SkeletonSection(): ReactNode {
  const {columnCount, cellSize} = useGridColumns();

  return (
    <View>
      <Skeleton style={styles.title} />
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
  const sectionHeight = DAY_HEADER_HEIGHT + SECTION_ROW_COUNT * cellSize.height;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading photos"
      style={styles.container}
    >
      <View style={styles.dateIndex}>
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
  dateIndex: {width: INDEX_COLUMN_WIDTH, alignItems: 'center'},
  track: {
    flex: 1,
    width: 3,
    marginVertical: TITLE_MARGIN,
    borderRadius: RADIUS.round,
  },
  title: {
    width: 120,
    height: TITLE_HEIGHT,
    marginVertical: TITLE_MARGIN,
    borderRadius: RADIUS.round,
  },
  row: {flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP},
  cell: {borderRadius: RADIUS.thumbnail},
});
