import type {Asset} from '@/domain/asset';

export const MEDIA_FILTERS = [
  'all',
  'photos',
  'videos',
  'live',
  'screenshots',
] as const;

export type MediaFilter = (typeof MEDIA_FILTERS)[number];

const PREDICATES: Record<
  Exclude<MediaFilter, 'all'>,
  (asset: Asset) => boolean
> = {
  photos: asset => asset.mediaType !== 'video',
  videos: asset => asset.mediaType === 'video',
  live: asset => asset.mediaType === 'live',
  screenshots: asset => asset.isScreenshot,
};

export function filterAssets(
  assets: readonly Asset[],
  mediaFilter: MediaFilter,
): readonly Asset[] {
  return mediaFilter === 'all'
    ? assets
    : assets.filter(PREDICATES[mediaFilter]);
}
