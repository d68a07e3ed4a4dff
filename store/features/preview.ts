import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';
import {
  createVideoSoundStore,
  type VideoSoundStore,
} from '@/store/videoSoundStore';

export type PreviewStores = {videoSoundStore: VideoSoundStore};

export function createPreviewStores(
  _services: Services,
  _core: CoreStores,
): PreviewStores {
  return {videoSoundStore: createVideoSoundStore()};
}
