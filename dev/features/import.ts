import type {ImportServices} from '@/services/features/import';

import {createFakeAssetVerifier} from '@/dev/fakes/createFakeAssetVerifier';
import {createFakeImportDirectory} from '@/dev/fakes/createFakeImportDirectory';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

export function createFakeImportServices(device: FakeDevice): ImportServices {
  return {
    assetVerifier: createFakeAssetVerifier(device),
    importDirectory: createFakeImportDirectory(device),
  };
}
