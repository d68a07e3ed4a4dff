import {uniq} from 'es-toolkit/array';

import type {Asset} from '@/domain/asset';
import {
  getExpiryTimeMs,
  selectWidgetAssets,
} from '@/domain/widget/widgetAssets';
import {splitIntoStacks} from '@/domain/widget/widgetLayout';

/** The snapshot's key in the app group's UserDefaults. */
export const SNAPSHOT_KEY = 'widgetSnapshot';
/** Relative to the app group container. Backups omit Library/Caches. */
export const THUMBNAIL_DIRECTORY_PATH = 'Library/Caches/WidgetThumbnails';

type SnapshotTile = {
  thumbnailFilename: string;
  previewUrl: string;
  label: string;
  isVideo: boolean;
};

/** What the widget shows from `startTimeMs` until the next entry starts. */
type SnapshotEntry = {startTimeMs: number; stacks: SnapshotTile[][]};

/** RecentPhotosWidget.swift decodes `entries`. */
export type WidgetSnapshot = {
  assetIds: string[];
  /** ISO 8601. */
  generatedAt: string;
  /** Ascending. The last is empty, so assets expire without the app running. */
  entries: SnapshotEntry[];
};

/** An id contains slashes, and an edit in another app keeps the id. */
export function getThumbnailFilename(asset: Asset): string {
  return `${asset.id.replace(/\W/g, '-')}-${asset.modificationTimeMs}.jpg`;
}

/** `assets` is a result of `selectWidgetAssets`. */
export function createWidgetSnapshot(
  assets: readonly Asset[],
  nowMs: number,
  formatLabel: (asset: Asset) => string,
): WidgetSnapshot {
  function createTile(asset: Asset): SnapshotTile {
    return {
      thumbnailFilename: getThumbnailFilename(asset),
      previewUrl: `vitrine://preview?assetId=${encodeURIComponent(asset.id)}`,
      label: formatLabel(asset),
      isVideo: asset.mediaType === 'video',
    };
  }

  function createEntry(startTimeMs: number): SnapshotEntry {
    const tiles = selectWidgetAssets(assets, startTimeMs).map(createTile);
    return {startTimeMs, stacks: splitIntoStacks(tiles)};
  }

  const expiryTimesMs = uniq(assets.map(getExpiryTimeMs))
    .filter(expiryTimeMs => expiryTimeMs > nowMs)
    .reverse();

  return {
    assetIds: assets.map(asset => asset.id),
    generatedAt: new Date(nowMs).toISOString(),
    entries: [nowMs, ...expiryTimesMs].map(createEntry),
  };
}
