import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {OnThisDayCards} from '@/components/calendar/OnThisDayCards';
import {OnThisDayEmptyState} from '@/components/calendar/OnThisDayEmptyState';
import {OnThisDayThumbnail} from '@/components/calendar/OnThisDayThumbnail';
import {AppText} from '@/components/common/AppText';
import {GRID_GAP, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {getSheetCardWidth} from '@/domain/calendar/cardLayout';
import {MIN_SHEET_HEIGHT} from '@/domain/calendar/dayPageLayout';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';
import {useFontScale} from '@/hooks/useFontScale';

const MAX_THUMBNAIL_SIZE = 128;
const CARD_ROW_HEIGHT = 190;
const LIST_PADDING = SCREEN_MARGIN - GRID_GAP;

type OnThisDayDetailsProps = {
  content: OnThisDayContent;
  width: number;
  /** Adds the subtitle and the cards, for a sheet that had no room for them. */
  hasSummary: boolean;
};

/** What the expanded sheet reveals: every asset of On this day. */
export function OnThisDayDetails({
  content,
  width,
  hasSummary,
}: OnThisDayDetailsProps): ReactNode {
  const fontScale = useFontScale();

  if (content.isEmpty) {
    return <OnThisDayEmptyState direction="column" />;
  }

  const summary = (
    <View style={styles.summary}>
      <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
        {content.subtitle}
      </AppText>
      <View style={styles.cards}>
        <OnThisDayCards
          content={content}
          isHorizontal
          cardLength={getSheetCardWidth(content.cells.length, {
            width,
            height: MIN_SHEET_HEIGHT * fontScale,
          })}
        />
      </View>
    </View>
  );

  return (
    <FlashList
      data={content.assets}
      keyExtractor={asset => asset.id}
      numColumns={Math.ceil(width / MAX_THUMBNAIL_SIZE)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {hasSummary && summary}
          {!content.isLoading && (
            <AppText
              role="heading"
              variant="overline"
              color="textSecondary"
              style={styles.title}
            >
              All items
            </AppText>
          )}
        </>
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
  content: {paddingHorizontal: LIST_PADDING, paddingBottom: SCREEN_MARGIN},
  summary: {gap: SPACING.md, marginHorizontal: -LIST_PADDING},
  subtitle: {marginHorizontal: SCREEN_MARGIN},
  cards: {height: CARD_ROW_HEIGHT},
  title: {margin: GRID_GAP, marginBottom: SPACING.xs},
});
