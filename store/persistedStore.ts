import type {ZodType} from 'zod';
import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Services} from '@/services/services';
import type {ToastStore} from '@/store/toastStore';

type PersistedState<Values> = {
  values: Values;
  updateValues: (values: Partial<Values>) => void;
  restoreState: () => Promise<void>;
};

export type PersistedStore<Values> = StoreApi<PersistedState<Values>>;

export type PersistenceServices = Pick<Services, 'keyValueStorage' | 'logger'>;

type StoredRecord<Values> = {
  key: string;
  version: number;
  /** Each field needs `.catch(default)`, which replaces an invalid value. */
  schema: ZodType<Values>;
};

export function createPersistedStore<Values extends object>(
  {key, version, schema}: StoredRecord<Values>,
  {keyValueStorage, logger}: PersistenceServices,
  toastStore: ToastStore,
): PersistedStore<Values> {
  function reportWriteError(error: unknown): void {
    logger.logError(`Failed to write storage key=${key}`, error);
    toastStore
      .getState()
      .showToast("Couldn't save this setting for next time", 'error');
  }

  return createStore<PersistedState<Values>>()(
    persist(
      (set, get, store) => ({
        values: schema.parse({}),
        updateValues: values => {
          set({values: {...get().values, ...values}});
        },
        restoreState: async () => store.persist.rehydrate(),
      }),
      {
        name: key,
        version,
        skipHydration: true,
        storage: createJSONStorage(() => ({
          getItem: name => keyValueStorage.getItem(name),
          setItem: (name, value) =>
            keyValueStorage.setItem(name, value).catch(reportWriteError),
          removeItem: name => keyValueStorage.removeItem(name),
        })),
        partialize: state => state.values,
        merge: (storedValues, state) => ({
          ...state,
          values: schema.catch(state.values).parse(storedValues),
        }),
        onRehydrateStorage: () => (_state, error) => {
          if (error) {
            logger.logError(`Failed to read storage key=${key}`, error);
          }
        },
      },
    ),
  );
}
