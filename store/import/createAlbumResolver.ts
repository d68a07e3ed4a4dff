import {memoize, once} from 'es-toolkit/function';

import {type Album, normalizeAlbumTitle} from '@/domain/album';
import type {ImportJobServices} from '@/store/import/importJobServices';

/**
 * Returns the function that reuses or creates the user album for a normalized
 * title. It caches a rejection too: a `createAlbum` that rejected may have taken
 * effect, and only the next job's listing shows that.
 */
export function createAlbumResolver({
  albumLibrary,
}: ImportJobServices): (title: string | null) => Promise<Album | null> {
  const getAlbumsByTitle = once(async () => {
    const albums = await albumLibrary.listAlbums();
    return new Map(
      albums
        .filter(album => album.kind === 'user')
        .map(album => [normalizeAlbumTitle(album.title), album]),
    );
  });

  return memoize(async (title: string | null) => {
    if (title === null) {
      return null;
    }
    return (
      (await getAlbumsByTitle()).get(title) ?? albumLibrary.createAlbum(title)
    );
  });
}
