import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {AreaThumbnails} from '@/components/map/AreaThumbnails';
import {IndexStatusRow} from '@/components/map/IndexStatusRow';
import {MapSheet} from '@/components/map/MapSheet';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import {
  getAreaAssets,
  getLocatedAssets,
  getMapScope,
} from '@/domain/map/mapScope';
import type {MapSource} from '@/domain/map/mapSource';
import type {PinLayout} from '@/domain/map/pinLayout';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatCount} from '@/utils/numberFormat';

type MapSummaryProps = {
  source: MapSource;
  /** Null while the map is unavailable: the summary then covers every location. */
  layout: PinLayout | null;
};

export function MapSummary({source, layout}: MapSummaryProps): ReactNode {
  const locale = useLocale();
  const {isWide} = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const {openGrid, openPreview} = useAssetNavigation();
  const assetCount = layout ? layout.assetCount : source.locatedCount;
  const hasAssets = assetCount > 0;
  const countLabel = hasAssets
    ? formatCount(assetCount, 'item', locale)
    : 'No items';

  function listAssets(maxCount: number): readonly Asset[] {
    return layout
      ? getAreaAssets(layout, maxCount)
      : getLocatedAssets(source, maxCount);
  }

  function createScope(): AssetScope {
    return getMapScope(
      layout ? 'This area' : 'With location',
      listAssets(assetCount),
    );
  }

  function openAllAssets(): void {
    openGrid(createScope());
  }

  return (
    <MapSheet onExpand={hasAssets ? openAllAssets : undefined}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <View accessible aria-live="polite" style={styles.texts}>
          {/* A second line would resize the map, which can change the count again. */}
          <AppText
            variant="subheading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.6}
          >
            {`${countLabel} ${layout ? 'in this area' : 'with location'}`}
          </AppText>
          {source.unlocatedCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {`${formatCount(source.unlocatedCount, 'item', locale)} without location`}
            </AppText>
          )}
        </View>
        <Button
          label="Show all"
          size="small"
          isDisabled={!hasAssets}
          onPress={openAllAssets}
        />
      </View>
      <IndexStatusRow />
      {isWide && (
        <AreaThumbnails
          listNewestAssets={listAssets}
          onOpen={asset => openPreview(createScope(), asset.id)}
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  column: {gap: SPACING.xs},
  texts: {flexGrow: 1, flexShrink: 1, gap: 2},
});
