import {z} from 'zod';

import {getDirectoryRefusal} from '@/domain/import/pickedDirectory';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from '@/store/persistedStore';
import type {ToastStore} from '@/store/toastStore';

const schema = z.object({
  /** The tree URI of the directory that the owner picked on Android. */
  pickedDirectoryUri: z
    .string()
    .refine(treeUri => getDirectoryRefusal(treeUri) === null)
    .nullable()
    .catch(null),
});

export type ImportSettingsStore = PersistedStore<z.infer<typeof schema>>;

export function createImportSettingsStore(
  services: PersistenceServices,
  toastStore: ToastStore,
): ImportSettingsStore {
  return createPersistedStore(
    {key: 'vitrine.importSettings', version: 1, schema},
    services,
    toastStore,
  );
}
