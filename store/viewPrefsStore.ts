import {z} from 'zod';

import {
  DEFAULT_COLUMN_COUNT,
  DEFAULT_WIDE_COLUMN_COUNT,
  MAX_COLUMN_COUNT,
  MIN_COLUMN_COUNT,
} from '@/constants/limits';
import {CALENDAR_LEVELS} from '@/domain/calendarLevel';
import {MEDIA_FILTERS} from '@/domain/mediaFilter';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from '@/store/persistedStore';
import type {ToastStore} from '@/store/toastStore';

const columnCountSchema = z.int().min(MIN_COLUMN_COUNT).max(MAX_COLUMN_COUNT);

const schema = z.object({
  gridColumns: columnCountSchema.catch(DEFAULT_COLUMN_COUNT),
  wideGridColumns: columnCountSchema.catch(DEFAULT_WIDE_COLUMN_COUNT),
  mediaFilter: z.enum(MEDIA_FILTERS).catch('all'),
  calendarLevel: z.enum(CALENDAR_LEVELS).catch('day'),
});

export type ViewPrefsStore = PersistedStore<z.infer<typeof schema>>;

export function createViewPrefsStore(
  services: PersistenceServices,
  toastStore: ToastStore,
): ViewPrefsStore {
  return createPersistedStore(
    {key: 'vitrine.viewPrefs', version: 1, schema},
    services,
    toastStore,
  );
}
