import {createAssetVerifier} from '@/services/device/import/createAssetVerifier';
import {createImportDirectory} from '@/services/device/import/createImportDirectory';
import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';

/** The device adapters, on the native mocks, importing from `directoryUri`. */
export function createDeviceImportFixture(directoryUri) {
  const logger = {logError: jest.fn()};
  const {storage, ...adapters} = createAdapters();
  return {
    ...adapters,
    logger,
    keyValueStorage: storage,
    assetVerifier: createAssetVerifier(),
    importDirectory: {
      ...createImportDirectory(logger),
      sharedDirectoryUri: directoryUri,
    },
  };
}
