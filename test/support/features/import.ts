import {createFakeAssetVerifier} from '@/dev/fakes/createFakeAssetVerifier';
import {createFakeImportDirectory} from '@/dev/fakes/createFakeImportDirectory';

export function createTestImportServices(device) {
  return {
    assetVerifier: createFakeAssetVerifier(device),
    importDirectory: createFakeImportDirectory(device),
  };
}
