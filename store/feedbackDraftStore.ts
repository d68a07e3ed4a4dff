import {z} from 'zod';

import type {FeedbackDraft} from '@/domain/feedback';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from '@/store/persistedStore';
import type {ToastStore} from '@/store/toastStore';

const schema = z.object({
  message: z.string().catch(''),
  replyAddress: z.string().catch(''),
});

export type FeedbackDraftStore = PersistedStore<FeedbackDraft>;

export function createFeedbackDraftStore(
  services: PersistenceServices,
  toastStore: ToastStore,
): FeedbackDraftStore {
  return createPersistedStore(
    {key: 'vitrine.feedbackDraft', version: 1, schema},
    services,
    toastStore,
  );
}
