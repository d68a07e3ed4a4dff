import type {Album} from '@/domain/album';
import type {PermissionStatus} from '@/services/photoPermission';

export type AlbumLibrary = {
  /**
   * True on Android, where an album is a directory: adding an asset moves its
   * file, and a title must be a valid directory name.
   */
  isDirectoryBased: boolean;
  /** True on iOS, where every method rejects under limited access. */
  isFullAccessRequired: boolean;
  /** User albums, empty ones included, then the non-empty smart albums. */
  listAlbums: () => Promise<Album[]>;
  /** Resolves to no ids if the album does not exist. */
  listAlbumAssetIds: (albumId: string) => Promise<string[]>;
  /**
   * Creates an empty album. On Android it is pending until its first asset;
   * its id is the same before and after. Android resolves to an existing album
   * whose title differs only in case.
   */
  createAlbum: (title: string) => Promise<Album>;
  /**
   * `assetIds` is non-empty and holds no member of the album. Resolves to
   * `cancelled` if the user refuses the system prompt. Android prompts once per
   * 2,000 assets, and the batches before a refusal stay moved.
   */
  addAssetsToAlbum: (
    albumId: string,
    assetIds: readonly string[],
  ) => Promise<'added' | 'cancelled'>;
  /**
   * Copies the file at `fileUri` into the album in one transaction and resolves
   * to the asset id. Null on iOS, where creating and adding are two.
   */
  createAssetInAlbum:
    ((fileUri: string, albumId: string) => Promise<string>) | null;
};

export function hasAlbumAccess(
  {isFullAccessRequired}: AlbumLibrary,
  status: PermissionStatus,
): boolean {
  return (
    status === 'granted' || (status === 'limited' && !isFullAccessRequired)
  );
}
