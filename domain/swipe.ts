const MIN_FLING_VELOCITY_PER_SECOND = 350;

/**
 * The sign of a released drag along one axis; 0 if it was slow and shorter than
 * `minDistance`, or was flung back.
 */
export function getSwipeSign(
  translation: number,
  velocityPerSecond: number,
  minDistance: number,
): number {
  'worklet';
  const isComplete =
    Math.abs(velocityPerSecond) >= MIN_FLING_VELOCITY_PER_SECOND
      ? velocityPerSecond * translation > 0
      : Math.abs(translation) >= minDistance;
  return isComplete ? Math.sign(translation) : 0;
}
