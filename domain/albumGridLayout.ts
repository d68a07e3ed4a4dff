import {SPACING} from '@/constants/theme';
import {clampNumber, type Size} from '@/domain/geometry';

export type AlbumGridLayout = {columnCount: number; coverSize: Size};

export const ALBUM_GAP = SPACING.md;
const PREFERRED_CARD_WIDTH = 190;
/** Fits "Screenshots" and "100,000 items" on one line each at 100% text. */
const MIN_CARD_WIDTH = 100;
const MIN_PREFERRED_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;
/** A card that is widened for its text must not push that text out of view. */
const WIDENED_COVER_ASPECT_RATIO = 2;

export function getAlbumGridLayout(
  gridWidth: number,
  fontScale: number,
): AlbumGridLayout {
  const preferredCount = clampNumber(
    Math.round(gridWidth / PREFERRED_CARD_WIDTH),
    MIN_PREFERRED_COLUMN_COUNT,
    MAX_COLUMN_COUNT,
  );
  const columnCount = clampNumber(
    Math.floor(gridWidth / (MIN_CARD_WIDTH * fontScale)),
    1,
    preferredCount,
  );
  const width = Math.floor((gridWidth + ALBUM_GAP) / columnCount - ALBUM_GAP);
  const height =
    columnCount < preferredCount ? width / WIDENED_COVER_ASPECT_RATIO : width;
  return {columnCount, coverSize: {width, height}};
}
