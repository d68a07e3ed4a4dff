import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Rect} from '@/domain/geometry';

/**
 * Scrolls the thumbnail of `assetId` into view if necessary and resolves to its
 * frame in window coordinates, or to null if there is no such thumbnail.
 */
export type ThumbnailLocator = (assetId: string) => Promise<Rect | null>;

/** Connects Preview's opening and closing transitions to the grid below it. */
export type ThumbnailLocatorStore = StoreApi<{
  /** The window frame of the thumbnail that Preview was opened from. */
  originFrame: Rect | null;
  locateThumbnail: ThumbnailLocator | null;
  clearOrigin: () => void;
}>;

export function createThumbnailLocatorStore(): ThumbnailLocatorStore {
  return createStore(set => ({
    originFrame: null,
    locateThumbnail: null,
    clearOrigin: () => set({originFrame: null, locateThumbnail: null}),
  }));
}
