import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {AssetImage} from '@/components/common/AssetImage';
import {Notice} from '@/components/common/Notice';
import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {getDayKey} from '@/domain/dayKey';
import {orderAssets} from '@/domain/lock/displayOrder';
import {getFilenameStem} from '@/domain/lock/filenameStem';
import {useLockScope} from '@/hooks/lock/useLockScope';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDay} from '@/utils/dateFormat';

const SAMPLE_COUNT = 3;

type AssetSampleProps = {asset: Asset; isRow: boolean};

function AssetSample({asset, isRow}: AssetSampleProps): ReactNode {
  const locale = useLocale();

  return (
    <View accessible style={isRow ? styles.row : styles.column}>
      <AssetImage
        asset={asset}
        style={isRow ? styles.rowImage : styles.columnImage}
      />
      <View style={styles.texts}>
        <AppText variant="captionStrong" numberOfLines={isRow ? 2 : 1}>
          {getFilenameStem(asset.filename)}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {formatDay(getDayKey(asset.timeMs), 'medium', locale)}
        </AppText>
      </View>
    </View>
  );
}

/** A sample of the source's assets, in the chosen order. */
export function OrderPreview(): ReactNode {
  const {settings} = useLockSettings();
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const {isNarrow, isShort} = useWindowLayout();
  const hasRows = hasLargeText || isNarrow || isShort;
  const {assets, loadStatus} = useScopeAssets(useLockScope('exhibition'));

  if (assets.length < SAMPLE_COUNT) {
    return loadStatus === 'loading' ? (
      <Skeleton style={styles.skeleton} />
    ) : (
      <Notice
        icon={Images}
        title="Nothing to preview"
        message={`Put at least ${SAMPLE_COUNT} items on display to see their order here.`}
      />
    );
  }

  const sampleAssets = [
    assets[0],
    assets[Math.floor(assets.length / 2)],
    assets[assets.length - 1],
  ];

  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.sheetBackground},
        !hasRows && styles.columns,
      ]}
    >
      {orderAssets(sampleAssets, settings.displayOrder).map(asset => (
        <AssetSample key={asset.id} asset={asset} isRow={hasRows} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card},
  skeleton: {aspectRatio: 2, borderRadius: RADIUS.card},
  columns: {flexDirection: 'row'},
  column: {flex: 1, gap: SPACING.xs},
  columnImage: {aspectRatio: 1, borderRadius: RADIUS.cell},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  rowImage: {width: 56, height: 56, borderRadius: RADIUS.cell},
  texts: {flexShrink: 1},
});
