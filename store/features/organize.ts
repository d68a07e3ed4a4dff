import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';
import {
  createFeedbackDraftStore,
  type FeedbackDraftStore,
} from '@/store/feedbackDraftStore';

export type OrganizeStores = {feedbackDraftStore: FeedbackDraftStore};

export function createOrganizeStores(
  services: Services,
  core: CoreStores,
): OrganizeStores {
  return {
    feedbackDraftStore: createFeedbackDraftStore(services, core.toastStore),
  };
}
