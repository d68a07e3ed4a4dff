import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {FileSharing} from '@/services/fileSharing';
import {formatCount} from '@/utils/numberFormat';

const COPY_URI_PREFIX = 'file:///cache/';
const MAX_LISTED_FILE_COUNT = 6;

export function createFakeFileSharing(device: FakeDevice): FileSharing {
  return {
    createSharedCopy: async (_fileUri, filename) => {
      await device.beginCall('createSharedCopy');
      return COPY_URI_PREFIX + filename;
    },
    shareFiles: async copyUris => {
      await device.beginCall('shareFiles');
      await device.showPrompt({
        title: `Share ${formatCount(copyUris.length, 'file', device.info.locale)}`,
        message: copyUris
          .slice(0, MAX_LISTED_FILE_COUNT)
          .map(copyUri => copyUri.slice(COPY_URI_PREFIX.length))
          .join('\n'),
        choices: ['Send', 'Cancel'],
      });
    },
  };
}
