import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {MONTHS_PER_YEAR} from '@/domain/calendar/period';
import {clampNumber, type Size} from '@/domain/geometry';

export type PeriodCardSize = 'compact' | 'small' | 'medium' | 'large';

type MonthGridLayout = {columnCount: number; cardSize: PeriodCardSize};

type YearListLayout = {
  columnCount: number;
  rowHeight: number;
  /** The cards in the rows that fit the page whole. */
  visibleCardCount: number;
};

export const CARD_GAP = SPACING.sm;

/** The width of an On this day card, as a share of the sheet's height. */
const MIN_CARD_WIDTH_RATIO = 0.55;
const MAX_CARD_WIDTH_RATIO = 1.6;

const MONTH_COLUMN_COUNTS = [2, 3, 4, 6];
const MAX_MONTH_CARD_ASPECT_RATIO = 1.35;
/** The card width that "September" needs, at a font scale of 1. */
const MIN_MONTH_CARD_WIDTHS = {compact: 86, small: 100, medium: 164};

const MAX_YEAR_COLUMN_WIDTH = 520;
const VISIBLE_YEAR_ROW_COUNT = 3.3;
const MIN_YEAR_COVER_HEIGHT = 110;
const YEAR_TEXT_HEIGHT = 50;

function getColumnWidth(pageWidth: number, columnCount: number): number {
  return (pageWidth - 2 * SCREEN_MARGIN + CARD_GAP) / columnCount - CARD_GAP;
}

/** A few cards widen to fill the sheet; more than fit scroll sideways. */
export function getSheetCardWidth(
  cardCount: number,
  {width, height}: Size,
): number {
  return Math.floor(
    clampNumber(
      cardCount > 0 ? getColumnWidth(width, cardCount) : 0,
      height * MIN_CARD_WIDTH_RATIO,
      height * MAX_CARD_WIDTH_RATIO,
    ),
  );
}

/**
 * The fewest columns with which 12 cards fill the page at no more than
 * `MAX_MONTH_CARD_ASPECT_RATIO`, or fewer if a month's name would not fit.
 */
export function getMonthGridLayout(
  {width, height}: Size,
  fontScale: number,
): MonthGridLayout {
  function isTitleFitting(
    count: number,
    cardSize: keyof typeof MIN_MONTH_CARD_WIDTHS,
  ): boolean {
    return (
      getColumnWidth(width, count) >=
      MIN_MONTH_CARD_WIDTHS[cardSize] * fontScale
    );
  }

  const counts = MONTH_COLUMN_COUNTS.filter(count =>
    isTitleFitting(count, 'compact'),
  );
  const columnCount =
    counts.find(count => {
      const cardHeight = height / (MONTHS_PER_YEAR / count);
      return width / count / cardHeight <= MAX_MONTH_CARD_ASPECT_RATIO;
    }) ?? Math.max(1, ...counts);
  const cardSize = (['medium', 'small'] as const).find(size =>
    isTitleFitting(columnCount, size),
  );
  return {columnCount, cardSize: cardSize ?? 'compact'};
}

export function getYearListLayout(
  {width, height}: Size,
  fontScale: number,
): YearListLayout {
  const rowHeight = Math.max(
    height / VISIBLE_YEAR_ROW_COUNT,
    MIN_YEAR_COVER_HEIGHT + YEAR_TEXT_HEIGHT * fontScale,
  );
  const columnCount = Math.ceil(width / MAX_YEAR_COLUMN_WIDTH);
  return {
    columnCount,
    rowHeight: Math.round(rowHeight),
    visibleCardCount: Math.max(Math.floor(height / rowHeight), 1) * columnCount,
  };
}

/** The first card of the last row that can be scrolled to the top. */
export function getMaxTopIndex(
  cardCount: number,
  {columnCount, visibleCardCount}: YearListLayout,
): number {
  const rowCount = Math.ceil(cardCount / columnCount);
  return Math.max(rowCount * columnCount - visibleCardCount, 0);
}
