import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {FileSharing} from '@/services/fileSharing';
import {formatCount} from '@/utils/numberFormat';

const MAX_LISTED_FILE_COUNT = 6;

export function createFakeFileSharing(device: FakeDevice): FileSharing {
  return {
    shareFiles: async files => {
      await device.beginCall('shareFiles');
      await device.showPrompt({
        title: `Share ${formatCount(files.length, 'file', device.info.locale)}`,
        message: files
          .slice(0, MAX_LISTED_FILE_COUNT)
          .map(file => file.filename)
          .join('\n'),
        choices: ['Send', 'Cancel'],
      });
    },
  };
}
