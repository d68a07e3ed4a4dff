import type {Asset} from '@/domain/asset';
import type {AlbumStore} from '@/store/albumStore';
import type {LibraryStore} from '@/store/libraryStore';

/**
 * `findCurrentAsset` returns undefined for a removed asset. Only a complete
 * listing is reported: a failed or partial one says nothing about removals.
 */
export type RemovalListener = (
  findCurrentAsset: (asset: Asset) => Asset | undefined,
) => void;

const MIN_ALBUM_POLL_INTERVAL_MS = 30_000;
const ALBUM_POLL_INTERVAL_MS_PER_ASSET = 10;

export function observeLibraryRemovals(
  libraryStore: LibraryStore,
  listener: RemovalListener,
): () => void {
  return libraryStore.subscribe(({collection, loadStatus}) => {
    if (loadStatus === 'complete') {
      listener(asset => collection.assetsById.get(asset.id));
    }
  });
}

/**
 * Polls, because no event reports an album that changes through cloud sync or
 * in split-screen. A large album costs more to list, so it is polled less often.
 */
export function observeAlbumRemovals(
  albumStore: AlbumStore,
  albumId: string,
  listener: RemovalListener,
): () => void {
  const {membershipsByAlbumId, observeMembership, refreshAlbums} =
    albumStore.getState();
  const memberCount = membershipsByAlbumId[albumId]?.assetIds.length ?? 0;
  const pollIntervalMs = Math.max(
    MIN_ALBUM_POLL_INTERVAL_MS,
    memberCount * ALBUM_POLL_INTERVAL_MS_PER_ASSET,
  );

  const stopObserving = observeMembership(albumId);
  const unsubscribe = albumStore.subscribe(state => {
    const membership = state.membershipsByAlbumId[albumId];
    if (membership?.loadStatus === 'complete') {
      const memberIds = new Set(membership.assetIds);
      listener(asset => (memberIds.has(asset.id) ? asset : undefined));
    }
  });
  const intervalId = setInterval(() => void refreshAlbums(), pollIntervalMs);
  // The membership that the Start sheet showed may already be out of date.
  void refreshAlbums();

  return () => {
    unsubscribe();
    stopObserving();
    clearInterval(intervalId);
  };
}
