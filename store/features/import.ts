import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';
import {
  createImportJobStore,
  type ImportJobStore,
} from '@/store/import/importJobStore';
import {
  createImportListingStore,
  type ImportListingStore,
} from '@/store/import/importListingStore';
import {
  createImportSettingsStore,
  type ImportSettingsStore,
} from '@/store/import/importSettingsStore';

export type ImportStores = {
  importJobStore: ImportJobStore;
  importListingStore: ImportListingStore;
  importSettingsStore: ImportSettingsStore;
};

export function createImportStores(
  services: Services,
  core: CoreStores,
): ImportStores {
  return {
    importJobStore: createImportJobStore(services, core),
    importListingStore: createImportListingStore(services),
    importSettingsStore: createImportSettingsStore(services, core.toastStore),
  };
}
