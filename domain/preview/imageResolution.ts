import type {Size} from '@/domain/geometry';

/** PhotoKit keeps a thumbnail of this size on the device for a cloud asset. */
const THUMBNAIL_LENGTH_PX = 250;
/** Android cannot draw a bitmap above 100 MB or above the GPU texture size. */
const MAX_DETAIL_PIXEL_COUNT = 20_000_000;
const MAX_DETAIL_LENGTH_PX = 8192;

function getLongSide({width, height}: Size): number {
  return Math.max(width, height);
}

/** The factor on `contentSize` at which a view requests a thumbnail. */
export function getThumbnailLayoutScale(
  contentSize: Size,
  pixelRatio: number,
): number {
  return THUMBNAIL_LENGTH_PX / (getLongSide(contentSize) * pixelRatio);
}

/**
 * The factor on `contentSize` at which a view requests every pixel of the
 * original, within the decoding limits. `pixelSize` is 0 × 0 if unknown.
 */
export function getDetailLayoutScale(
  pixelSize: Size,
  contentSize: Size,
  pixelRatio: number,
): number {
  const lengthPx = Math.min(
    getLongSide(pixelSize) || Infinity,
    MAX_DETAIL_LENGTH_PX,
  );
  const pixelsPerPoint = Math.min(
    lengthPx / getLongSide(contentSize),
    Math.sqrt(
      MAX_DETAIL_PIXEL_COUNT / (contentSize.width * contentSize.height),
    ),
  );
  return pixelsPerPoint / pixelRatio;
}
