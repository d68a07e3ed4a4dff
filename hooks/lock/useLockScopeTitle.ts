import {useStore} from 'zustand';

import type {AssetScope} from '@/domain/assetScope';
import {isWholeLibrary} from '@/domain/lock/lockSource';
import {useScopeTitle} from '@/hooks/useScopeTitle';
import {useStores} from '@/hooks/useStores';
import {MEDIA_FILTER_LABELS} from '@/utils/assetLabels';

/** Names `scope` away from its own screen, so it includes the media filter. */
export function useLockScopeTitle(scope: AssetScope): string {
  const {albumStore} = useStores();
  const title = useScopeTitle(scope);
  const isAlbumMissing = useStore(
    albumStore,
    ({albums, loadStatus}) =>
      scope.kind === 'album' &&
      loadStatus === 'complete' &&
      !albums.some(album => album.id === scope.albumId),
  );

  if (isAlbumMissing) {
    return 'Unavailable album';
  }
  if (isWholeLibrary(scope)) {
    return 'Whole library';
  }
  return scope.mediaFilter === 'all'
    ? title
    : `${MEDIA_FILTER_LABELS[scope.mediaFilter]} in ${title}`;
}
