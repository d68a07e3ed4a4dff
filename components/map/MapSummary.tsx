import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {IndexStatusRow} from '@/components/map/IndexStatusRow';
import {MapSheet} from '@/components/map/MapSheet';
import {SPACING} from '@/constants/theme';
import {getLocatedAssets, type MapSource} from '@/domain/map/mapSource';
import {getPinAssets, type PinLayout} from '@/domain/map/pinLayout';
import {useOpenAssets} from '@/hooks/map/useOpenAssets';
import {useLocale} from '@/hooks/useLocale';
import {formatCount} from '@/utils/numberFormat';

type MapSummaryProps = {
  source: MapSource;
  /** Null while no map is shown: the summary then covers every location. */
  layout: PinLayout | null;
};

export function MapSummary({source, layout}: MapSummaryProps): ReactNode {
  const locale = useLocale();
  const openAssets = useOpenAssets();
  const assetCount = layout ? layout.assetCount : source.locatedCount;
  const hasAssets = assetCount > 0;
  const countLabel = hasAssets
    ? formatCount(assetCount, 'item', locale)
    : 'No items';

  function openAllAssets(): void {
    if (layout) {
      openAssets('This area', getPinAssets(layout, null));
    } else {
      openAssets('With location', getLocatedAssets(source));
    }
  }

  return (
    <MapSheet onExpand={hasAssets ? openAllAssets : undefined}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant="subheading"
            aria-live="polite"
            maxFontSizeMultiplier={1.5}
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
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  texts: {flex: 1, gap: 2},
});
