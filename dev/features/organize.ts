import {createFakeFileSharing} from '@/dev/fakes/createFakeFileSharing';
import {createFakeMailComposer} from '@/dev/fakes/createFakeMailComposer';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {OrganizeServices} from '@/services/features/organize';

export function createFakeOrganizeServices(
  device: FakeDevice,
): OrganizeServices {
  return {
    fileSharing: createFakeFileSharing(device),
    mailComposer: createFakeMailComposer(device),
  };
}
