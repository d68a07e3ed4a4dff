import {createAssetVerifier} from '@/services/device/import/createAssetVerifier';
import {createImportDirectory} from '@/services/device/import/createImportDirectory';
import type {ImportServices} from '@/services/features/import';
import type {CoreServices} from '@/services/services';

export function createDeviceImportServices(core: CoreServices): ImportServices {
  return {
    assetVerifier: createAssetVerifier(),
    importDirectory: createImportDirectory(core.logger),
  };
}
