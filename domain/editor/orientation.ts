import type {Point, Size} from '@/domain/geometry';

/** How the source is shown: mirrored along its own axes, then rotated. */
export type Orientation = {
  /** -1 mirrors the source's x axis; otherwise 1. */
  scaleX: number;
  scaleY: number;
  /** Clockwise, a multiple of 90. It never wraps, so that it can be animated. */
  rotationDegrees: number;
};

export type FlipDirection = 'horizontal' | 'vertical';

export const IDENTITY_ORIENTATION: Orientation = {
  scaleX: 1,
  scaleY: 1,
  rotationDegrees: 0,
};

function hasSwappedAxes({rotationDegrees}: Orientation): boolean {
  return rotationDegrees % 180 !== 0;
}

export function rotateCounterclockwise(orientation: Orientation): Orientation {
  return {...orientation, rotationDegrees: orientation.rotationDegrees - 90};
}

/** `direction` is as seen on screen. */
export function flipOrientation(
  orientation: Orientation,
  direction: FlipDirection,
): Orientation {
  const sourceXDirection = hasSwappedAxes(orientation)
    ? 'vertical'
    : 'horizontal';
  return direction === sourceXDirection
    ? {...orientation, scaleX: -orientation.scaleX}
    : {...orientation, scaleY: -orientation.scaleY};
}

/** The identity orientation that takes the least rotation to reach. */
export function resetOrientation({rotationDegrees}: Orientation): Orientation {
  return {
    ...IDENTITY_ORIENTATION,
    rotationDegrees: Math.round(rotationDegrees / 360) * 360,
  };
}

export function transposeSize({width, height}: Size): Size {
  return {width: height, height: width};
}

/** A size along the source's axes, converted to the screen's axes. */
export function getOrientedSize(size: Size, orientation: Orientation): Size {
  return hasSwappedAxes(orientation)
    ? transposeSize(size)
    : {width: size.width, height: size.height};
}

/** A vector along the screen's axes, converted to the source's axes. */
export function getSourceVector(
  {x, y}: Point,
  {scaleX, scaleY, rotationDegrees}: Orientation,
): Point {
  'worklet';
  const radians = (rotationDegrees * Math.PI) / 180;
  const cosine = Math.round(Math.cos(radians));
  const sine = Math.round(Math.sin(radians));
  return {
    x: (x * cosine + y * sine) * scaleX,
    y: (y * cosine - x * sine) * scaleY,
  };
}

/** Also true where operations cancel out, such as both flips and 180 degrees. */
export function isIdentityOrientation(orientation: Orientation): boolean {
  return (
    getSourceVector({x: 1, y: 0}, orientation).x === 1 &&
    getSourceVector({x: 0, y: 1}, orientation).y === 1
  );
}
