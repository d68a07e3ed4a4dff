import type {ImageManipulatorContext, ImageRef} from 'expo-image-manipulator';

/**
 * Passes the result of `context` to `consumeImage`, then releases both native
 * objects, because garbage collection would free their bitmaps too late.
 */
export async function renderImage<Result>(
  context: ImageManipulatorContext,
  consumeImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync().finally(() => context.release());
  try {
    return await consumeImage(image);
  } finally {
    image.release();
  }
}
