import {z} from 'zod';

import {
  BACKGROUND_KINDS,
  CAPTION_KINDS,
  DISPLAY_ORDERS,
} from '@/domain/lock/displayOptions';
import {MINUTES_PER_DAY} from '@/domain/lock/displaySchedule';
import {
  DEFAULT_IDLE_SEC,
  MAX_IDLE_SEC,
  MIN_IDLE_SEC,
} from '@/domain/lock/idleTimeout';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from '@/store/persistedStore';
import type {ToastStore} from '@/store/toastStore';

const minuteSchema = z.int().min(0).lt(MINUTES_PER_DAY);

const sourceSchema = z.union([
  z.object({kind: z.enum(['unset', 'library', 'currentScope'])}),
  z.object({kind: z.literal('album'), albumId: z.string()}),
]);

const schema = z.object({
  isBiometricsEnabled: z.boolean().catch(false),
  idleSec: z.int().min(MIN_IDLE_SEC).max(MAX_IDLE_SEC).catch(DEFAULT_IDLE_SEC),
  source: sourceSchema.catch({kind: 'unset'}),
  captionKind: z.enum(CAPTION_KINDS).catch('off'),
  displayOrder: z.enum(DISPLAY_ORDERS).catch('newest'),
  backgroundKind: z.enum(BACKGROUND_KINDS).catch('black'),
  isScheduleEnabled: z.boolean().catch(false),
  schedule: z
    .object({startMinute: minuteSchema, endMinute: minuteSchema})
    .catch({startMinute: 9 * 60, endMinute: 18 * 60}),
});

export type LockSettings = z.infer<typeof schema>;
export type LockSettingsStore = PersistedStore<LockSettings>;

export function createLockSettingsStore(
  services: PersistenceServices,
  toastStore: ToastStore,
): LockSettingsStore {
  return createPersistedStore(
    {key: 'vitrine.lockSettings', version: 1, schema},
    services,
    toastStore,
  );
}
