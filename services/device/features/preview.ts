import type {PreviewServices} from '@/services/features/preview';
import type {CoreServices} from '@/services/services';

export function createDevicePreviewServices(
  _core: CoreServices,
): PreviewServices {
  return {};
}
