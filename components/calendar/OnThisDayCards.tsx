import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {PeriodCard} from '@/components/calendar/PeriodCard';
import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS, SCREEN_MARGIN} from '@/constants/theme';
import {CARD_GAP} from '@/domain/calendar/cardLayout';
import type {AnniversaryCell} from '@/domain/calendar/onThisDay';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';
import {formatCount} from '@/utils/numberFormat';

const SKELETON_CELLS = [null, null, null, null];

type OnThisDayCardsProps = {
  content: OnThisDayContent;
  isHorizontal: boolean;
  /** A card's size along the scroll direction. */
  cardLength: number;
  /** Scrolls with the cards. */
  header?: ReactElement;
};

/** A list with one card per year. */
export function OnThisDayCards({
  content,
  isHorizontal,
  cardLength,
  header,
}: OnThisDayCardsProps): ReactNode {
  const locale = useLocale();

  function renderCard(cell: AnniversaryCell): ReactNode {
    const title = formatDay(cell.dayKey, 'year', locale);
    const caption = `${formatCount(cell.elapsedYearCount, 'year', locale)} ago`;
    return (
      <PeriodCard
        cell={cell}
        size="medium"
        label={`${title}, ${caption}`}
        title={title}
        caption={caption}
        onOpen={() => content.openCell(cell)}
      />
    );
  }

  return (
    <FlatList<AnniversaryCell | null>
      data={content.isLoading ? SKELETON_CELLS : content.cells}
      keyExtractor={(cell, index) => String(cell?.dayKey ?? index)}
      horizontal={isHorizontal}
      initialNumToRender={SKELETON_CELLS.length}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({item: cell}) => (
        <View
          style={[
            styles.card,
            isHorizontal ? {width: cardLength} : {height: cardLength},
          ]}
        >
          {cell ? renderCard(cell) : <Skeleton style={styles.skeleton} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - CARD_GAP,
    paddingBottom: SCREEN_MARGIN - CARD_GAP,
  },
  // The header has its own margins.
  header: {marginLeft: -SCREEN_MARGIN, marginRight: CARD_GAP - SCREEN_MARGIN},
  card: {marginRight: CARD_GAP, marginBottom: CARD_GAP},
  skeleton: {flex: 1, borderRadius: RADIUS.card},
});
