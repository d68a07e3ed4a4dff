import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {AssetImage} from '@/components/common/AssetImage';
import {RADIUS, SPACING} from '@/constants/theme';
import {getDayKey} from '@/domain/dayKey';
import {orderAssets} from '@/domain/lock/displayOrder';
import {getFilenameStem} from '@/domain/lock/filenameStem';
import {useLockScope} from '@/hooks/lock/useLockScope';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useTheme} from '@/hooks/useTheme';
import {formatDay} from '@/utils/dateFormat';

const SAMPLE_COUNT = 3;

/** A sample of the source's assets, in the chosen order. */
export function OrderPreview(): ReactNode {
  const {settings} = useLockSettings();
  const {colors} = useTheme();
  const locale = useLocale();
  const {assets} = useScopeAssets(useLockScope('exhibition'));

  if (assets.length < SAMPLE_COUNT) {
    return null;
  }

  const sampleAssets = [
    assets[0],
    assets[Math.floor(assets.length / 2)],
    assets[assets.length - 1],
  ];

  return (
    <View style={[styles.card, {backgroundColor: colors.sheetBackground}]}>
      {orderAssets(sampleAssets, settings.displayOrder).map(asset => (
        <View key={asset.id} accessible style={styles.sample}>
          <AssetImage asset={asset} style={styles.image} />
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {getFilenameStem(asset.filename)}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {formatDay(getDayKey(asset.timeMs), 'medium', locale)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  sample: {flex: 1},
  image: {height: 104, marginBottom: SPACING.xs, borderRadius: RADIUS.cell},
});
