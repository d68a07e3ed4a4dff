import {type ReactNode, use} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {AreaThumbnails} from '@/components/map/AreaThumbnails';
import {IndexStatusRow} from '@/components/map/IndexStatusRow';
import {MapSheet} from '@/components/map/MapSheet';
import {SheetRow} from '@/components/map/SheetRow';
import {SummaryTitle} from '@/components/map/SummaryTitle';
import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import {
  getAreaAssets,
  getLocatedAssets,
  getMapScope,
} from '@/domain/map/mapScope';
import type {PinLayout} from '@/domain/map/pinLayout';
import {filterByYear} from '@/domain/map/yearFilter';
import {MapSourceContext} from '@/hooks/map/useMapSource';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useFontScale} from '@/hooks/useFontScale';
import {useLocale} from '@/hooks/useLocale';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatCount} from '@/utils/numberFormat';

type MapSummaryProps = {
  /** Null means all years. */
  year: number | null;
  /** Null while the map is unavailable: the summary then covers every location. */
  layout: PinLayout | null;
  /** More rows, below the counts. */
  children?: ReactNode;
};

export function MapSummary({
  year,
  layout,
  children,
}: MapSummaryProps): ReactNode {
  const source = filterByYear(use(MapSourceContext), year);
  const locale = useLocale();
  const {width, isWide} = useWindowLayout();
  const fontScale = useFontScale();
  const {openGrid, openPreview} = useAssetNavigation();
  const assetCount = layout ? layout.assetCount : source.locatedCount;
  const hasAssets = assetCount > 0;
  const countLabel = hasAssets
    ? formatCount(assetCount, 'item', locale)
    : 'No items';
  // Whatever changes the title, except the map's height, resets its height.
  const titleKey = JSON.stringify([
    width,
    fontScale,
    source.locatedCount,
    layout?.viewport.camera,
  ]);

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
      <SheetRow
        action={{
          label: 'Show all',
          isDisabled: !hasAssets,
          onPress: openAllAssets,
        }}
      >
        <View accessible aria-live="polite" style={styles.counts}>
          <SummaryTitle
            key={titleKey}
            title={`${countLabel} ${layout ? 'in this area' : 'with location'}`}
          />
          {source.unlocatedCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {`${formatCount(source.unlocatedCount, 'item', locale)} without location`}
            </AppText>
          )}
        </View>
      </SheetRow>
      <IndexStatusRow />
      {children}
      {isWide && (
        <AreaThumbnails
          listNewestAssets={listAssets}
          onOpen={asset => openPreview(createScope(), asset.id)}
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({counts: {gap: 2}});
