import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {AssetImage} from '@/components/common/AssetImage';
import {PeekArea} from '@/components/peek/PeekArea';
import {PeekPressable} from '@/components/peek/PeekPressable';
import {GRID_GAP, RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {getDayKey} from '@/domain/dayKey';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';
import {useLocale} from '@/hooks/useLocale';
import {formatAssetLabel} from '@/utils/assetLabels';
import {formatDay, formatTime} from '@/utils/dateFormat';

const MAX_THUMBNAIL_SIZE = 128;

type OnThisDayThumbnailsProps = {content: OnThisDayContent; width: number};

/** Every asset of On this day, which the expanded sheet reveals. */
export function OnThisDayThumbnails({
  content,
  width,
}: OnThisDayThumbnailsProps): ReactNode {
  const locale = useLocale();

  return (
    <FlashList
      data={content.assets}
      keyExtractor={asset => asset.id}
      numColumns={Math.ceil(width / MAX_THUMBNAIL_SIZE)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText variant="overline" color="textSecondary" style={styles.title}>
          All items
        </AppText>
      }
      renderItem={({item: asset}) => (
        <PeekArea
          getTarget={() => ({
            assets: [asset],
            title: formatDay(getDayKey(asset.timeMs), 'long', locale),
            subtitle: formatTime(asset.timeMs, locale),
            onOpen: () => content.openAsset(asset.id),
          })}
          style={styles.cell}
        >
          <PeekPressable
            aria-label={formatAssetLabel(asset, locale)}
            onPress={() => content.openAsset(asset.id)}
          >
            <AssetImage asset={asset} style={styles.image} />
          </PeekPressable>
        </PeekArea>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN - GRID_GAP,
    paddingBottom: SCREEN_MARGIN,
  },
  title: {margin: GRID_GAP, marginBottom: SPACING.xs},
  cell: {padding: GRID_GAP},
  image: {aspectRatio: 1, borderRadius: RADIUS.cell},
});
