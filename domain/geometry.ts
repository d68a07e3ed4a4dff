export type Point = {x: number; y: number};
export type Size = {width: number; height: number};
export type Rect = Point & Size;

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/**
 * The largest size with the aspect ratio of `content` that fits `container`;
 * the container's size if the content's is unknown.
 */
export function fitSize(content: Size, container: Size): Size {
  'worklet';
  if (content.width <= 0 || content.height <= 0) {
    return {width: container.width, height: container.height};
  }
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
}
