import {shareAsync} from 'expo-sharing';
import Share from 'react-native-share';

import {createFileSharing} from '@/services/device/createFileSharing';

const mockCopyFile = jest.fn();

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@/services/device/temporaryDirectory', () => ({
  createTemporaryDirectory: () => 'file:///cache',
}));
jest.mock('expo-file-system', () => {
  const {Paths} = jest.requireActual('expo-file-system');
  return {
    File: class {
      constructor(...segments) {
        this.uri = Paths.join(...segments);
        this.extension = Paths.extname(this.uri);
        this.copy = mockCopyFile;
      }
    },
  };
});

const {shareFiles} = createFileSharing();

beforeEach(() => jest.clearAllMocks());

describe('createFileSharing', () => {
  it('shares a cached copy of one file through expo-sharing', async () => {
    await shareFiles([
      {fileUri: 'file:///DCIM/IMG_1.HEIC', filename: 'IMG_1.HEIC'},
    ]);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/IMG_1.HEIC');
  });

  it('shares several files through react-native-share', async () => {
    await shareFiles([
      {fileUri: 'file:///DCIM/a.jpg', filename: 'a.jpg'},
      {fileUri: 'file:///DCIM/b.mov', filename: 'b.mov'},
    ]);

    expect(Share.open).toHaveBeenCalledWith({
      urls: ['file:///cache/a.jpg', 'file:///cache/b.mov'],
      failOnCancel: false,
    });
  });

  it.each([
    ['IMG_1.HEIC', 'IMG_1.jpg'],
    ['50% off #2 [new].jpg', '50_%20off%20_2%20_new_.jpg'],
    ['../secret.jpg', '.._secret.jpg'],
    ['', 'Photo.jpg'],
  ])('names the JPEG copy of %p %p', async (filename, expectedName) => {
    await shareFiles([
      {fileUri: 'file:///Mutations/FullSizeRender.jpg', filename},
    ]);

    expect(shareAsync).toHaveBeenCalledWith(`file:///cache/${expectedName}`);
  });

  it('shows no share sheet when a copy fails', async () => {
    mockCopyFile.mockRejectedValueOnce(new Error('No space left'));

    await expect(
      shareFiles([{fileUri: 'file:///DCIM/a.jpg', filename: 'a.jpg'}]),
    ).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
