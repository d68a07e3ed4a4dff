import {getPixelRect} from '@/domain/editor/cropGeometry';
import type {ImageEdit} from '@/domain/editor/imageEdit';
import type {FlipDirection} from '@/domain/editor/orientation';
import type {Rect, Size} from '@/domain/geometry';

export type ImageOperation =
  | {type: 'crop'; rect: Rect}
  | {type: 'flip'; direction: FlipDirection}
  /** Clockwise: 90, 180 or 270. */
  | {type: 'rotate'; degrees: number};

/**
 * The operations that turn the source, decoded at `decodedSize`, into the copy.
 * The crop is first, so that the others redraw fewer pixels.
 */
export function getImageOperations(
  {cropRect, sourceSize, orientation}: ImageEdit,
  decodedSize: Size,
): ImageOperation[] {
  const operations: ImageOperation[] = [
    {type: 'crop', rect: getPixelRect(cropRect, sourceSize, decodedSize)},
  ];
  if (orientation.scaleX < 0) {
    operations.push({type: 'flip', direction: 'horizontal'});
  }
  if (orientation.scaleY < 0) {
    operations.push({type: 'flip', direction: 'vertical'});
  }
  const degrees = ((orientation.rotationDegrees % 360) + 360) % 360;
  if (degrees !== 0) {
    operations.push({type: 'rotate', degrees});
  }
  return operations;
}
