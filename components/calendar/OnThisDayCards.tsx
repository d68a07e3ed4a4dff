import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {PeriodCard} from '@/components/calendar/PeriodCard';
import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS} from '@/constants/theme';
import type {Size} from '@/domain/geometry';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';
import {formatCount} from '@/utils/numberFormat';

const SKELETON_COUNT = 4;

type OnThisDayCardsProps = {content: OnThisDayContent; cardSize: Partial<Size>};

/** One card per year, for the parent to lay out. */
export function OnThisDayCards({
  content,
  cardSize,
}: OnThisDayCardsProps): ReactNode {
  const locale = useLocale();

  if (content.isLoading) {
    return range(SKELETON_COUNT).map(index => (
      <Skeleton key={index} style={[cardSize, {borderRadius: RADIUS.card}]} />
    ));
  }

  return content.cells.map(cell => {
    const title = formatDay(cell.dayKey, 'year', locale);
    const caption = `${formatCount(cell.elapsedYearCount, 'year', locale)} ago`;
    return (
      <View key={cell.dayKey} style={cardSize}>
        <PeriodCard
          cell={cell}
          size="medium"
          label={`${title}, ${caption}`}
          title={title}
          caption={caption}
          onOpen={() => content.openCell(cell)}
        />
      </View>
    );
  });
}
