import {clampNumber, type Point, type Rect, type Size} from '@/domain/geometry';
import {getCoverScale} from '@/domain/preview/zoom';

/** The window rectangle that clips the pager, and the scale of its content. */
type PagerGeometry = {frame: Rect; contentScale: number};

const FULL_DISMISS_DISTANCE = 360;
const DISMISSED_SCALE = 0.65;

function interpolateNumber(
  start: number,
  end: number,
  progress: number,
): number {
  'worklet';
  return start + (end - start) * progress;
}

export function interpolateRect(
  start: Rect,
  end: Rect,
  progress: number,
): Rect {
  'worklet';
  return {
    x: interpolateNumber(start.x, end.x, progress),
    y: interpolateNumber(start.y, end.y, progress),
    width: interpolateNumber(start.width, end.width, progress),
    height: interpolateNumber(start.height, end.height, progress),
  };
}

/** 0 at rest; 1 once a downward drag has fully revealed the screen below. */
export function getDismissProgress(dragOffset: Point): number {
  'worklet';
  return clampNumber(dragOffset.y / FULL_DISMISS_DISTANCE, 0, 1);
}

/** Follows the finger and shrinks about its center. */
export function getDraggedGeometry(
  frame: Rect,
  dragOffset: Point,
): PagerGeometry {
  'worklet';
  const scale = interpolateNumber(
    1,
    DISMISSED_SCALE,
    getDismissProgress(dragOffset),
  );
  return {
    frame: {
      x: frame.x + dragOffset.x + (frame.width * (1 - scale)) / 2,
      y: frame.y + dragOffset.y + (frame.height * (1 - scale)) / 2,
      width: frame.width * scale,
      height: frame.height * scale,
    },
    contentScale: scale,
  };
}

/** At `openProgress` 0 the content is cropped exactly as its thumbnail is. */
export function getOpeningGeometry(
  thumbnailFrame: Rect,
  openGeometry: PagerGeometry,
  contentSize: Size,
  openProgress: number,
): PagerGeometry {
  'worklet';
  return {
    frame: interpolateRect(thumbnailFrame, openGeometry.frame, openProgress),
    contentScale: interpolateNumber(
      getCoverScale({contentSize, viewportSize: thumbnailFrame}),
      openGeometry.contentScale,
      openProgress,
    ),
  };
}
