import {Platform} from 'react-native';

import {createAndroidAlbumLibrary} from '@/services/device/mediaLibrary/createAndroidAlbumLibrary';
import {createAndroidAssetReader} from '@/services/device/mediaLibrary/createAndroidAssetReader';
import {createAndroidPhotoLibrary} from '@/services/device/mediaLibrary/createAndroidPhotoLibrary';
import {createIosAlbumLibrary} from '@/services/device/mediaLibrary/createIosAlbumLibrary';
import {createIosAssetReader} from '@/services/device/mediaLibrary/createIosAssetReader';
import {createIosPhotoLibrary} from '@/services/device/mediaLibrary/createIosPhotoLibrary';
import {createPhotoPermission} from '@/services/device/mediaLibrary/createPhotoPermission';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {Logger} from '@/services/logger';
import type {Services} from '@/services/services';

export function createMediaLibraryServices(
  keyValueStorage: KeyValueStorage,
  logger: Logger,
): Pick<
  Services,
  'albumLibrary' | 'assetReader' | 'photoLibrary' | 'photoPermission'
> {
  if (Platform.OS === 'android') {
    return {
      albumLibrary: createAndroidAlbumLibrary(keyValueStorage, logger),
      assetReader: createAndroidAssetReader(),
      photoLibrary: createAndroidPhotoLibrary(),
      photoPermission: createPhotoPermission(),
    };
  }
  return {
    albumLibrary: createIosAlbumLibrary(),
    assetReader: createIosAssetReader(),
    photoLibrary: createIosPhotoLibrary(keyValueStorage, logger),
    photoPermission: createPhotoPermission(),
  };
}
