import type {Asset, MediaType} from '@/domain/asset';
import type {MediaFilter} from '@/domain/mediaFilter';
import {formatDateTime} from '@/utils/dateFormat';

const MEDIA_TYPE_LABELS: Record<MediaType, string> = {
  photo: 'Photo',
  video: 'Video',
  live: 'Live Photo',
};

export const MEDIA_FILTER_LABELS: Record<MediaFilter, string> = {
  all: 'All',
  photos: 'Photos',
  videos: 'Videos',
  live: 'Live',
  screenshots: 'Screenshots',
};

export function formatAssetLabel(asset: Asset, locale: string): string {
  return `${MEDIA_TYPE_LABELS[asset.mediaType]}, ${formatDateTime(asset.timeMs, locale)}`;
}
