import {createFileSharing} from '@/services/device/createFileSharing';
import {createMailComposer} from '@/services/device/createMailComposer';
import type {OrganizeServices} from '@/services/features/organize';
import type {CoreServices} from '@/services/services';

export function createDeviceOrganizeServices(
  _core: CoreServices,
): OrganizeServices {
  return {fileSharing: createFileSharing(), mailComposer: createMailComposer()};
}
