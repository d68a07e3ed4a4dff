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

const {createSharedCopy, shareFiles} = createFileSharing();

beforeEach(() => jest.clearAllMocks());

describe('shareFiles', () => {
  it('shares one file through expo-sharing', async () => {
    await shareFiles(['file:///cache/a.jpg']);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.jpg');
  });

  it('shares several files through react-native-share', async () => {
    await shareFiles(['file:///cache/a.jpg', 'file:///cache/b.mov']);

    expect(Share.open).toHaveBeenCalledWith({
      urls: ['file:///cache/a.jpg', 'file:///cache/b.mov'],
      failOnCancel: false,
    });
  });
});

describe('createSharedCopy', () => {
  it.each([
    ['IMG_1.HEIC', 'IMG_1.jpg'],
    ['50% off #2 [new].jpg', '50_%20off%20_2%20_new_.jpg'],
    ['../secret.jpg', '.._secret.jpg'],
    ['', 'Photo.jpg'],
  ])('names the JPEG copy of %p %p', async (filename, expectedName) => {
    expect(
      await createSharedCopy('file:///Mutations/FullSizeRender.jpg', filename),
    ).toBe(`file:///cache/${expectedName}`);
  });

  it('encodes the characters that hide a media type from Android', async () => {
    expect(
      await createSharedCopy('file:///DCIM/a.jpg', "Tom's café, R&D!.jpg"),
    ).toBe('file:///cache/Tom%27s%20caf%C3%A9%2C%20R%26D%21.jpg');
  });

  it('rejects when the copy fails', async () => {
    mockCopyFile.mockRejectedValueOnce(new Error('No space left'));

    await expect(
      createSharedCopy('file:///DCIM/a.jpg', 'a.jpg'),
    ).rejects.toThrow('No space left');
  });
});
