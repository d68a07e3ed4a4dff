import {createMediaLibraryServices} from '@/services/device/mediaLibrary/createMediaLibraryServices';
import {createTestDevice} from '@/test/support/createTestDevice';

/** Pass an earlier `storage` to relaunch on it. */
export function createAdapters(storage = createTestDevice().storage) {
  return {
    ...createMediaLibraryServices(storage, {logError: jest.fn()}),
    storage,
  };
}
