import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

const SETTING_COUNT = 4;

/** Has the height of a `CameraRow` and an `ExposureRow`. */
export function CameraSkeleton(): ReactNode {
  const {colors} = useTheme();

  return (
    <View accessible aria-busy aria-label="Loading camera details">
      <View style={[styles.cameraRow, {borderBottomColor: colors.separator}]}>
        <Skeleton style={styles.icon} />
        <View style={styles.lines}>
          <Skeleton style={[styles.line, {width: 130}]} />
          <Skeleton style={[styles.smallLine, {width: 190}]} />
        </View>
      </View>
      <View style={styles.exposureRow}>
        {range(SETTING_COUNT).map(index => (
          <View key={index} style={[styles.lines, styles.setting]}>
            <Skeleton style={[styles.line, {width: 48}]} />
            <Skeleton style={[styles.smallLine, {width: 36}]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cameraRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: 64,
    paddingHorizontal: 14,
    borderBottomWidth: 1,
  },
  exposureRow: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 58,
    paddingHorizontal: SPACING.md,
  },
  icon: {width: 20, height: 20, borderRadius: RADIUS.thumbnail},
  lines: {gap: SPACING.sm},
  setting: {flex: 1, alignItems: 'center'},
  line: {height: 13, borderRadius: RADIUS.thumbnail},
  smallLine: {height: 10, borderRadius: RADIUS.thumbnail},
});
