import {getPixelRect} from '@/domain/editor/cropGeometry';
import type {ImageEdit} from '@/domain/editor/imageEdit';
import {getOrientedSize} from '@/domain/editor/orientation';
import type {Size} from '@/domain/geometry';

export const MAX_MEGAPIXEL_COUNT = 50;
/** A bitmap of this size takes 200 MB, and each operation draws another. */
export const MAX_PIXEL_COUNT = MAX_MEGAPIXEL_COUNT * 1_000_000;

export function isOverPixelLimit({width, height}: Size): boolean {
  return width * height > MAX_PIXEL_COUNT;
}

/** The largest size in the proportions of `size` with at most `pixelCount`. */
export function scaleToPixelCount(size: Size, pixelCount: number): Size {
  const scale = Math.sqrt(pixelCount / (size.width * size.height));
  return {
    width: Math.floor(size.width * scale),
    height: Math.floor(size.height * scale),
  };
}

/** The pixel dimensions of the copy that `edit` saves. */
export function getOutputSize({
  cropRect,
  sourceSize,
  orientation,
}: ImageEdit): Size {
  const decodedSize = isOverPixelLimit(sourceSize)
    ? scaleToPixelCount(sourceSize, MAX_PIXEL_COUNT)
    : sourceSize;
  return getOrientedSize(
    getPixelRect(cropRect, sourceSize, decodedSize),
    orientation,
  );
}
