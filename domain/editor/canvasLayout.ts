import type {ImageEdit} from '@/domain/editor/imageEdit';
import {
  getOrientedSize,
  getSourceVector,
  type Orientation,
  transposeSize,
} from '@/domain/editor/orientation';
import {fitSize, type Point, type Size} from '@/domain/geometry';

/** Where the source is drawn on the editor's canvas. */
export type CanvasLayout = {
  sourceSize: Size;
  orientation: Orientation;
  /** Of both the canvas and the image. */
  center: Point;
  /** Points per source pixel. */
  scale: number;
  /** The largest `scale` that any rotation has. */
  maxScale: number;
};

/** Leaves room to grab a handle, clear of Android's back gesture. */
export const CANVAS_PADDING = 24;

function getFitScale(content: Size, canvasSize: Size): number {
  const container = {
    width: Math.max(1, canvasSize.width - 2 * CANVAS_PADDING),
    height: Math.max(1, canvasSize.height - 2 * CANVAS_PADDING),
  };
  return fitSize(content, container).width / content.width;
}

export function getCanvasLayout(
  {sourceSize, orientation}: ImageEdit,
  canvasSize: Size,
): CanvasLayout {
  return {
    sourceSize,
    orientation,
    center: {x: canvasSize.width / 2, y: canvasSize.height / 2},
    scale: getFitScale(getOrientedSize(sourceSize, orientation), canvasSize),
    maxScale: Math.max(
      getFitScale(sourceSize, canvasSize),
      getFitScale(transposeSize(sourceSize), canvasSize),
    ),
  };
}

/** The position in source pixels that is drawn at `canvasPoint`. */
export function getSourcePoint(
  canvasPoint: Point,
  {sourceSize, orientation, center, scale}: CanvasLayout,
): Point {
  'worklet';
  const offset = getSourceVector(
    {x: canvasPoint.x - center.x, y: canvasPoint.y - center.y},
    orientation,
  );
  return {
    x: sourceSize.width / 2 + offset.x / scale,
    y: sourceSize.height / 2 + offset.y / scale,
  };
}
