import {validateAlbumTitle, validateNewAlbumTitle} from '@/domain/album';

describe('validateAlbumTitle', () => {
  it.each([
    ['  ', 'empty'],
    ['旅'.repeat(85), null],
    ['旅'.repeat(86), 'tooLong'],
    ['.hidden', 'invalidCharacter'],
    ['Spring/Summer', 'invalidCharacter'],
    ["50% off #2, it's here", null],
    ['旅行 🏔', null],
  ])('validates the directory name %p as %p', (title, expectedError) => {
    expect(validateAlbumTitle(title, {isDirectoryBased: true})).toBe(
      expectedError,
    );
  });

  it('allows a slash where albums are not directories', () => {
    expect(
      validateAlbumTitle('Spring/Summer', {isDirectoryBased: false}),
    ).toBeNull();
  });
});

describe('validateNewAlbumTitle', () => {
  const albums = [
    {kind: 'user', title: 'Caf\u00e9'},
    {kind: 'smart', title: 'Videos'},
  ];

  it.each([
    ['Cafe\u0301', false, 'duplicate'],
    ['caf\u00e9', false, null],
    ['caf\u00e9', true, 'duplicate'],
    ['Videos', true, null],
    ['Screenshots', false, null],
    ['screenshots', true, 'reserved'],
  ])(
    'validates %p with isDirectoryBased=%p as %p',
    (title, isDirectoryBased, expectedError) => {
      expect(validateNewAlbumTitle(title, albums, {isDirectoryBased})).toBe(
        expectedError,
      );
    },
  );
});
