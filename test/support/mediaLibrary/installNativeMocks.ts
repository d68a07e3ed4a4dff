// A test imports this module before the adapters that it tests.
import {resetMockFiles} from '@/test/support/mediaLibrary/mockFileSystem';
import {resetNativeLibrary} from '@/test/support/mediaLibrary/nativeLibrary';

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/mediaLibrary/mockFileSystem'),
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      renderAsync: async () => ({release: jest.fn()}),
      release: jest.fn(),
    })),
  },
}));
jest.mock('expo-media-library', () =>
  jest.requireActual('@/test/support/mediaLibrary/mockMediaLibrary'),
);
jest.mock('expo-media-library/legacy', () =>
  jest.requireActual('@/test/support/mediaLibrary/mockLegacyMediaLibrary'),
);

beforeEach(() => {
  resetMockFiles();
  resetNativeLibrary();
});
