import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import type {DetailRow} from '@/utils/exifFormat';

export function ExposureRow({settings}: {settings: DetailRow[]}): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {settings.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={[styles.setting, hasLargeText && styles.twoColumnSetting]}
        >
          <AppText variant="bodyStrong">{value}</AppText>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  setting: {flexGrow: 1, alignItems: 'center'},
  twoColumnSetting: {minWidth: '45%'},
});
