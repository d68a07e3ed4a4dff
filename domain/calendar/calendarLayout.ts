import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {clampNumber, type Size} from '@/domain/geometry';

type DayPageLayout = {
  /** The width of On this day beside the grid; 0 if it is a sheet. */
  panelWidth: number;
  /** The visible height of the collapsed sheet; 0 if it is a side panel. */
  sheetHeight: number;
};

/** A header and a row of legible cards. */
export const MIN_SUMMARY_HEIGHT = 190;
const MAX_SUMMARY_HEIGHT = 330;
const SHEET_HEADER_HEIGHT = 76;
const SHEET_HEIGHT_RATIO = 0.405;
/** The weekday labels and six weeks. */
const MIN_DAY_GRID_HEIGHT = 264;

export const CARD_GAP = SPACING.sm;
/** A card's width as a share of the height of the sheet's header and cards. */
const MIN_CARD_WIDTH_RATIO = 0.55;
const MAX_CARD_WIDTH_RATIO = 1.6;

const MIN_TWO_PANE_WIDTH = 620;
const MAX_PANEL_WIDTH = 400;
const PANEL_WIDTH_RATIO = 0.44;

const MONTH_COLUMN_COUNTS = [2, 3, 4, 6];
const MAX_MONTH_CELL_ASPECT_RATIO = 1.35;

export function getDayPageLayout({width, height}: Size): DayPageLayout {
  if (width >= MIN_TWO_PANE_WIDTH && width > height) {
    const panelWidth = Math.min(width * PANEL_WIDTH_RATIO, MAX_PANEL_WIDTH);
    return {panelWidth: Math.round(panelWidth), sheetHeight: 0};
  }
  const summaryHeight = clampNumber(
    Math.round(height * SHEET_HEIGHT_RATIO),
    MIN_SUMMARY_HEIGHT,
    MAX_SUMMARY_HEIGHT,
  );
  return {
    panelWidth: 0,
    sheetHeight: clampNumber(
      height - MIN_DAY_GRID_HEIGHT,
      SHEET_HEADER_HEIGHT,
      summaryHeight,
    ),
  };
}

/** A few cards widen to fill the sheet; more than fit scroll sideways. */
export function getCardWidth(cardCount: number, {width, height}: Size): number {
  const rowWidth = width - 2 * SCREEN_MARGIN + CARD_GAP;
  return Math.floor(
    clampNumber(
      cardCount > 0 ? rowWidth / cardCount - CARD_GAP : 0,
      height * MIN_CARD_WIDTH_RATIO,
      height * MAX_CARD_WIDTH_RATIO,
    ),
  );
}

/** The fewest columns with which 12 cells fill the page without being flat. */
export function getMonthColumnCount({width, height}: Size): number {
  const columnCount = MONTH_COLUMN_COUNTS.find(count => {
    const cellHeight = height / (12 / count);
    return width / count / cellHeight <= MAX_MONTH_CELL_ASPECT_RATIO;
  });
  return columnCount ?? Math.max(...MONTH_COLUMN_COUNTS);
}
