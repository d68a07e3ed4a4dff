import {
  getDirectoryRefusal,
  getPickedDirectoryPath,
} from '@/domain/import/pickedDirectory';

function createTreeUri(documentId) {
  return `content://com.android.externalstorage.documents/tree/${encodeURIComponent(documentId)}/`;
}

describe('getDirectoryRefusal', () => {
  it.each([
    ['primary:', 'storageRoot'],
    ['1A2B-3C4D:', 'storageRoot'],
    ['primary:DCIM', 'mediaDirectory'],
    ['primary:pictures/Shop', 'mediaDirectory'],
    ['1A2B-3C4D:Movies/2026/June', 'mediaDirectory'],
    ['primary:Pictures 2026', null],
    ['primary:Documents/DCIM', null],
  ])('maps documentId=%s to %s', (documentId, expectedRefusal) => {
    expect(getDirectoryRefusal(createTreeUri(documentId))).toBe(
      expectedRefusal,
    );
  });

  it('refuses a provider with opaque ids', () => {
    expect(
      getDirectoryRefusal(
        'content://com.android.providers.downloads.documents/tree/msd%3A12/',
      ),
    ).toBe('unknownLocation');
  });
});

describe('getPickedDirectoryPath', () => {
  it('decodes the path within the volume', () => {
    expect(
      getPickedDirectoryPath(createTreeUri('primary:Documents/50% off')),
    ).toBe('Documents/50% off');
  });
});
