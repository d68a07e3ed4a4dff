import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from '@/components/common/Screen';
import {Skeleton} from '@/components/common/Skeleton';
import {IndexStatusRow} from '@/components/map/IndexStatusRow';
import {MapFrame} from '@/components/map/MapFrame';
import {MapHeader} from '@/components/map/MapHeader';
import {MapSheet} from '@/components/map/MapSheet';
import {PinSkeletons} from '@/components/map/PinSkeletons';
import {type CellStyle, SheetGrid} from '@/components/map/SheetGrid';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

function renderSkeletonCells(
  cellCount: number,
  cellStyle: CellStyle,
): ReactNode {
  return range(cellCount).map(index => (
    <Skeleton key={index} style={cellStyle} />
  ));
}

/** The placeholder for the map and its sheet until a first location is known. */
export function MapSkeleton(): ReactNode {
  const {isWide} = useWindowLayout();

  return (
    <MapFrame>
      <Screen>
        <MapHeader />
        <PinSkeletons />
      </Screen>
      <MapSheet>
        <View style={styles.lines}>
          <Skeleton style={styles.titleLine} />
          <Skeleton style={styles.captionLine} />
        </View>
        <IndexStatusRow />
        {isWide && <SheetGrid renderCells={renderSkeletonCells} />}
      </MapSheet>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  lines: {height: MIN_TOUCH_TARGET, justifyContent: 'center', gap: SPACING.sm},
  titleLine: {width: 176, height: 16, borderRadius: RADIUS.round, opacity: 1},
  captionLine: {width: 132, height: 12, borderRadius: RADIUS.round, opacity: 1},
});
