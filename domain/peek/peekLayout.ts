import type {Asset} from '@/domain/asset';
import {clampNumber, type Size} from '@/domain/geometry';

export const MAX_PEEK_ASSET_COUNT = 4;

type PeekLayout = {
  width: number;
  coverHeight: number;
  /** The height of the row under the cover; 0 for a single asset. */
  thumbnailHeight: number;
};

const MIN_WIDTH = 300;
const MAX_WIDTH = 520;
/** Heights as a share of the width. */
const GROUP_COVER_RATIO = 0.73;
const MIN_COVER_RATIO = 0.4;
const MAX_THUMBNAIL_RATIO = 0.45;
const THUMBNAIL_ROW_RATIO = 0.9;

/** A single asset keeps its shape, unless it is a panorama or has no size. */
function getCoverRatio(assets: readonly Asset[]): number {
  const {width, height} = assets[0];
  return assets.length > 1 || width === 0 || height === 0
    ? GROUP_COVER_RATIO
    : Math.max(height / width, MIN_COVER_RATIO);
}

/** `assets` holds 1 to `MAX_PEEK_ASSET_COUNT`; the result fits `maxSize`. */
export function getPeekLayout(
  assets: readonly Asset[],
  maxSize: Size,
): PeekLayout {
  const thumbnailCount = assets.length - 1;
  const coverRatio = getCoverRatio(assets);
  const thumbnailRatio =
    thumbnailCount > 0
      ? Math.min(THUMBNAIL_ROW_RATIO / thumbnailCount, MAX_THUMBNAIL_RATIO)
      : 0;
  const fittedWidth = Math.min(
    maxSize.height / (coverRatio + thumbnailRatio),
    maxSize.width,
    MAX_WIDTH,
  );

  return {
    // Below MIN_WIDTH the footer would wrap, so the images are cropped instead.
    width: Math.floor(clampNumber(fittedWidth, MIN_WIDTH, maxSize.width)),
    coverHeight: Math.floor(fittedWidth * coverRatio),
    thumbnailHeight: Math.floor(fittedWidth * thumbnailRatio),
  };
}
