import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';
import {
  createSlideshowSettingsStore,
  type SlideshowSettingsStore,
} from '@/store/slideshowSettingsStore';

export type EditorStores = {slideshowSettingsStore: SlideshowSettingsStore};

export function createEditorStores(
  services: Services,
  core: CoreStores,
): EditorStores {
  return {
    slideshowSettingsStore: createSlideshowSettingsStore(
      services,
      core.toastStore,
    ),
  };
}
