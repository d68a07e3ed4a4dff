export type Point = {x: number; y: number};
export type Size = {width: number; height: number};
export type Rect = Point & Size;

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Android lists some dimensions as 0. */
export function isKnownSize({width, height}: Size): boolean {
  'worklet';
  return width > 0 && height > 0;
}

/**
 * The largest size with the aspect ratio of `content` that fits `container`;
 * the container's size if the content's is unknown.
 */
export function fitSize(content: Size, container: Size): Size {
  'worklet';
  if (!isKnownSize(content)) {
    return {width: container.width, height: container.height};
  }
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
}
