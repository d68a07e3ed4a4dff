import type {AlbumLibrary} from '@/services/albumLibrary';
import type {PhotoLibrary} from '@/services/photoLibrary';
import type {PhotoPermission} from '@/services/photoPermission';
import type {Services} from '@/services/services';

/** What an import may call. It cannot delete or change an asset. */
export type ImportJobServices = Pick<
  Services,
  'assetVerifier' | 'importDirectory' | 'keyValueStorage' | 'logger'
> & {
  albumLibrary: Pick<
    AlbumLibrary,
    'listAlbums' | 'createAlbum' | 'addAssetsToAlbum' | 'createAssetInAlbum'
  >;
  photoLibrary: Pick<PhotoLibrary, 'createAsset'>;
  photoPermission: Pick<PhotoPermission, 'getStatus'>;
};
