import {withTimeout} from 'es-toolkit/promise';
import {useIsFocused} from 'expo-router';

import type {Rect} from '@/domain/geometry';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';

/** Long enough that paging and scrubbing do not scroll the grid on each step. */
const GRID_SYNC_DELAY_MS = 600;
const LOCATE_TIMEOUT_MS = 500;

/**
 * Keeps the grid below Preview scrolled to `assetId`, so that closing need not
 * wait for it. The result resolves to the thumbnail's frame and never rejects.
 */
export function useThumbnailLocator(
  assetId: string,
): () => Promise<Rect | null> {
  const {logger} = useServices();
  const {thumbnailLocatorStore} = useStores();
  const isFocused = useIsFocused();

  async function findThumbnailFrame(): Promise<Rect | null> {
    const {locateThumbnail} = thumbnailLocatorStore.getState();
    if (!locateThumbnail) {
      return null;
    }
    try {
      return await withTimeout(
        () => locateThumbnail(assetId),
        LOCATE_TIMEOUT_MS,
      );
    } catch (error) {
      logger.logError(
        `Failed to locate the thumbnail of assetId=${assetId}`,
        error,
      );
      return null;
    }
  }

  useTimeout(
    () => void findThumbnailFrame(),
    isFocused ? GRID_SYNC_DELAY_MS : null,
    assetId,
  );

  return findThumbnailFrame;
}
