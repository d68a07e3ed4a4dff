import {clampNumber, type Size} from '@/domain/geometry';

export type DayPageLayout = {
  gridSize: Size;
  /** The width of On this day beside the grid; 0 if it is a sheet. */
  panelWidth: number;
  /** The height of the collapsed sheet; 0 if it is a side panel. */
  sheetHeight: number;
  /** Whether the collapsed sheet has no room for its subtitle and cards. */
  isSheetTitleOnly: boolean;
};

/** A `narrow` cell is barely wider than its text. */
export type DayCellSize = 'narrow' | 'regular' | 'large';

/** The handle and a title of any text size. */
const SHEET_TITLE_HEIGHT = 80;
const SHEET_HEIGHT_RATIO = 0.405;
const MAX_SHEET_HEIGHT = 330;
/** A header and a row of legible cards, at a font scale of 1. */
export const MIN_SHEET_HEIGHT = 190;
/** The weekday labels and six weeks, at a font scale of 1. */
const MIN_GRID_HEIGHT = 264;

const MIN_TWO_PANE_WIDTH = 620;
const MAX_PANEL_WIDTH = 400;
const PANEL_WIDTH_RATIO = 0.44;

/** The grid widths that the text of a cell needs, at a font scale of 1. */
const REGULAR_TEXT_GRID_WIDTH = 300;
const LARGE_TEXT_GRID_WIDTH = 390;
const MIN_LARGE_GRID_SIDE_LENGTH = 520;

export function getDayPageLayout(
  {width, height}: Size,
  fontScale: number,
): DayPageLayout {
  if (width >= MIN_TWO_PANE_WIDTH && width > height) {
    const panelWidth = Math.round(
      Math.min(width * PANEL_WIDTH_RATIO, MAX_PANEL_WIDTH),
    );
    return {
      gridSize: {width: width - panelWidth, height},
      panelWidth,
      sheetHeight: 0,
      isSheetTitleOnly: false,
    };
  }

  const minHeight = MIN_SHEET_HEIGHT * fontScale;
  const availableHeight = height - MIN_GRID_HEIGHT * fontScale;
  const preferredHeight = Math.min(
    height * SHEET_HEIGHT_RATIO,
    MAX_SHEET_HEIGHT,
  );
  const isSheetTitleOnly = availableHeight < minHeight;
  const sheetHeight = isSheetTitleOnly
    ? SHEET_TITLE_HEIGHT
    : Math.round(clampNumber(preferredHeight, minHeight, availableHeight));
  return {
    gridSize: {width, height: height - sheetHeight},
    panelWidth: 0,
    sheetHeight,
    isSheetTitleOnly,
  };
}

export function getDayCellSize(
  {width, height}: Size,
  fontScale: number,
): DayCellSize {
  if (width < REGULAR_TEXT_GRID_WIDTH * fontScale) {
    return 'narrow';
  }
  const isLarge =
    width >= LARGE_TEXT_GRID_WIDTH * fontScale &&
    Math.min(width, height) >= MIN_LARGE_GRID_SIDE_LENGTH;
  return isLarge ? 'large' : 'regular';
}
