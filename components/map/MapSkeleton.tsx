import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {IndexStatusRow} from '@/components/map/IndexStatusRow';
import {MapSheet} from '@/components/map/MapSheet';
import {PinSkeletons} from '@/components/map/PinSkeletons';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';

/** Stands in for the map and its sheet until a first location is known. */
export function MapSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <PinSkeletons />
      <MapSheet>
        <View style={styles.lines}>
          <Skeleton style={styles.titleLine} />
          <Skeleton style={styles.captionLine} />
        </View>
        <IndexStatusRow />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  lines: {height: MIN_TOUCH_TARGET, justifyContent: 'center', gap: SPACING.sm},
  titleLine: {width: 176, height: 16, borderRadius: RADIUS.round, opacity: 1},
  captionLine: {width: 132, height: 12, borderRadius: RADIUS.round, opacity: 1},
});
