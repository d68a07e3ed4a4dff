import {clampNumber, type Point, type Rect, type Size} from '@/domain/geometry';

/**
 * Per axis, -1 is the start edge, 1 the end edge and 0 neither: `{x: 1, y: -1}`
 * is the top right corner, and `{x: 0, y: 0}` moves the whole rectangle.
 */
export type CropHandle = Point;

export type CropConstraints = {bounds: Size; isAspectLocked: boolean};

export const MOVE_HANDLE: CropHandle = {x: 0, y: 0};

/** Of the image's shorter side. It keeps the handles apart on a phone. */
const MIN_LENGTH_FRACTION = 0.15;

function moveIntoBounds(rect: Rect, bounds: Size): Rect {
  'worklet';
  return {
    x: clampNumber(rect.x, 0, bounds.width - rect.width),
    y: clampNumber(rect.y, 0, bounds.height - rect.height),
    width: rect.width,
    height: rect.height,
  };
}

/** The length at which the dragged `edge` of a span reaches its bound. */
function getMaxLength(
  edge: number,
  start: number,
  length: number,
  boundsLength: number,
): number {
  'worklet';
  if (edge === 0) {
    return boundsLength;
  }
  return edge < 0 ? start + length : boundsLength - start;
}

function getDraggedSize(
  {x, y, width, height}: Rect,
  handle: CropHandle,
  translation: Point,
  {bounds, isAspectLocked}: CropConstraints,
): Size {
  'worklet';
  const widthChange = handle.x * translation.x;
  const heightChange = handle.y * translation.y;
  const maxWidth = getMaxLength(handle.x, x, width, bounds.width);
  const maxHeight = getMaxLength(handle.y, y, height, bounds.height);
  const minLength = Math.min(bounds.width, bounds.height) * MIN_LENGTH_FRACTION;

  if (!isAspectLocked) {
    return {
      width: clampNumber(width + widthChange, minLength, maxWidth),
      height: clampNumber(height + heightChange, minLength, maxHeight),
    };
  }

  const draggedLength =
    Math.abs(handle.x) * width + Math.abs(handle.y) * height;
  const scale = clampNumber(
    1 + (widthChange + heightChange) / draggedLength,
    minLength / Math.min(width, height),
    Math.min(maxWidth / width, maxHeight / height),
  );
  return {width: width * scale, height: height * scale};
}

/** `rect` after `handle` has moved by `translation`; the opposite edges stay. */
export function dragCropRect(
  rect: Rect,
  handle: CropHandle,
  translation: Point,
  constraints: CropConstraints,
): Rect {
  'worklet';
  if (handle.x === 0 && handle.y === 0) {
    return moveIntoBounds(
      {...rect, x: rect.x + translation.x, y: rect.y + translation.y},
      constraints.bounds,
    );
  }
  const size = getDraggedSize(rect, handle, translation, constraints);
  return moveIntoBounds(
    {
      ...size,
      x: rect.x + ((rect.width - size.width) * (1 - handle.x)) / 2,
      y: rect.y + ((rect.height - size.height) * (1 - handle.y)) / 2,
    },
    constraints.bounds,
  );
}

/** `offset` counts from the start of the span. */
function findEdge(
  offset: number,
  length: number,
  hitRadius: number,
): number | null {
  'worklet';
  if (offset < -hitRadius || offset > length + hitRadius) {
    return null;
  }
  // The middle half of a small rectangle still moves it.
  const innerRadius = Math.min(hitRadius, length / 4);
  if (offset <= innerRadius) {
    return -1;
  }
  return offset >= length - innerRadius ? 1 : 0;
}

/** Null if `point` is more than `hitRadius` outside `rect`. */
export function findCropHandle(
  rect: Rect,
  point: Point,
  hitRadius: number,
): CropHandle | null {
  'worklet';
  const x = findEdge(point.x - rect.x, rect.width, hitRadius);
  const y = findEdge(point.y - rect.y, rect.height, hitRadius);
  return x === null || y === null ? null : {x, y};
}

/**
 * The smallest rectangle in the proportions of `aspect` that covers `rect`, or
 * the largest that `bounds` allows. Trying one preset after another therefore
 * never shrinks the crop.
 */
export function applyAspect(rect: Rect, aspect: Size, bounds: Size): Rect {
  const scale = Math.min(
    Math.max(rect.width / aspect.width, rect.height / aspect.height),
    bounds.width / aspect.width,
    bounds.height / aspect.height,
  );
  const width = aspect.width * scale;
  const height = aspect.height * scale;
  return moveIntoBounds(
    {
      x: rect.x + (rect.width - width) / 2,
      y: rect.y + (rect.height - height) / 2,
      width,
      height,
    },
    bounds,
  );
}

/** `rect` in whole pixels of the source as it was decoded at `decodedSize`. */
export function getPixelRect(
  rect: Rect,
  sourceSize: Size,
  decodedSize: Size,
): Rect {
  const scaleX = decodedSize.width / sourceSize.width;
  const scaleY = decodedSize.height / sourceSize.height;
  return moveIntoBounds(
    {
      x: Math.round(rect.x * scaleX),
      y: Math.round(rect.y * scaleY),
      width: Math.max(1, Math.round(rect.width * scaleX)),
      height: Math.max(1, Math.round(rect.height * scaleY)),
    },
    decodedSize,
  );
}
