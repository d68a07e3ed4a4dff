import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {PIN_RADIUS, PIN_SIZE} from '@/components/map/PinThumbnail';

const POSITIONS = [
  {left: '68%', top: '26%'},
  {left: '16%', top: '38%'},
  {left: '46%', top: '46%'},
  {left: '24%', top: '66%'},
  {left: '70%', top: '68%'},
] as const;

export function PinSkeletons(): ReactNode {
  return (
    <View accessible aria-busy aria-label="Loading map" style={styles.area}>
      {POSITIONS.map(position => (
        <Skeleton key={position.top} style={[styles.pin, position]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: PIN_RADIUS,
  },
});
