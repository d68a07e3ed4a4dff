import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {OnThisDayThumbnail} from '@/components/calendar/OnThisDayThumbnail';
import {AppText} from '@/components/common/AppText';
import {GRID_GAP, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';

const MAX_THUMBNAIL_SIZE = 128;

type OnThisDayThumbnailsProps = {content: OnThisDayContent; width: number};

/** Every asset of On this day, which the expanded sheet reveals. */
export function OnThisDayThumbnails({
  content,
  width,
}: OnThisDayThumbnailsProps): ReactNode {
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
        <OnThisDayThumbnail
          asset={asset}
          onOpen={() => content.openAsset(asset.id)}
        />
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
});
