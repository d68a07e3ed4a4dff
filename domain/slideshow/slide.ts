import type {Asset} from '@/domain/asset';

export type SlideRole = 'previous' | 'current' | 'next';

/** `ready`: the image is decoded. `finished`: the interval or video is over. */
export type SlideStatus = 'loading' | 'ready' | 'finished' | 'failed';

export type Slide = {
  /** Distinct for each appearance of an asset. */
  key: number;
  asset: Asset;
  assetIndex: number;
  status: SlideStatus;
};

export function hasSlideEnded({status}: Slide): boolean {
  return status === 'finished' || status === 'failed';
}

/** `slide` at its index in `assets`, or null if its asset was removed. */
export function reindexSlide(
  slide: Slide | null,
  assets: readonly Asset[],
): Slide | null {
  if (!slide) {
    return null;
  }
  const assetIndex = assets.findIndex(asset => asset.id === slide.asset.id);
  return assetIndex === -1 ? null : {...slide, assetIndex};
}
