import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {Skeleton} from '@/components/common/Skeleton';
import {WidgetTile} from '@/components/widget/WidgetTile';
import {GRID_GAP, SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {MAX_WIDGET_ASSET_COUNT} from '@/domain/widget/widgetAssets';
import {splitIntoStacks, type WidgetSize} from '@/domain/widget/widgetLayout';

type WidgetContentProps = {
  /** Null while the library loads. */
  assets: readonly Asset[] | null;
  size: WidgetSize;
};

/** Draws what `RecentPhotosView` draws in RecentPhotosWidget.swift. */
export function WidgetContent({assets, size}: WidgetContentProps): ReactNode {
  if (assets?.length === 0) {
    return (
      <View style={styles.emptyState}>
        <Icon
          icon={Images}
          size={28}
          color="textSecondary"
          strokeWidth={1.75}
        />
        <AppText variant="captionStrong" color="textSecondary" isCentered>
          No recent photos
        </AppText>
      </View>
    );
  }

  const tiles = assets
    ? assets.map(asset => <WidgetTile key={asset.id} asset={asset} />)
    : Array.from({length: MAX_WIDGET_ASSET_COUNT}, (_, index) => (
        <Skeleton key={index} style={styles.skeleton} />
      ));
  const stacks = splitIntoStacks(size === 'small' ? tiles.slice(0, 1) : tiles);

  return (
    <View style={[styles.stack, size === 'medium' && styles.horizontal]}>
      {stacks.map((stackTiles, index) => (
        <View
          key={index}
          style={[styles.stack, size === 'large' && styles.horizontal]}
        >
          {stackTiles}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  skeleton: {flex: 1},
  stack: {flex: 1, gap: GRID_GAP},
  horizontal: {flexDirection: 'row'},
});
