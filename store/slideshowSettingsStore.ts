import {z} from 'zod';

import {
  DEFAULT_INTERVAL_SEC,
  MAX_INTERVAL_SEC,
  MIN_INTERVAL_SEC,
  SLIDE_TRANSITIONS,
} from '@/domain/slideshow/slideshowSettings';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from '@/store/persistedStore';
import type {ToastStore} from '@/store/toastStore';

const schema = z.object({
  intervalSec: z
    .int()
    .min(MIN_INTERVAL_SEC)
    .max(MAX_INTERVAL_SEC)
    .catch(DEFAULT_INTERVAL_SEC),
  transition: z.enum(SLIDE_TRANSITIONS).catch('fade'),
  isLooping: z.boolean().catch(true),
  isShuffled: z.boolean().catch(false),
});

export type SlideshowSettingsStore = PersistedStore<z.infer<typeof schema>>;

export function createSlideshowSettingsStore(
  services: PersistenceServices,
  toastStore: ToastStore,
): SlideshowSettingsStore {
  return createPersistedStore(
    {key: 'vitrine.slideshowSettings', version: 1, schema},
    services,
    toastStore,
  );
}
