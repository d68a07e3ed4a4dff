import {findUserAlbumByTitle, validateAlbumTitle} from '@/domain/album';

describe('validateAlbumTitle', () => {
  it.each([
    ['  ', 'empty'],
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

describe('findUserAlbumByTitle', () => {
  it('matches a decomposed title', () => {
    expect(
      findUserAlbumByTitle(
        [{id: 'cafe', kind: 'user', title: 'Caf\u00e9'}],
        'Cafe\u0301',
      ).id,
    ).toBe('cafe');
  });

  it('ignores smart albums', () => {
    expect(
      findUserAlbumByTitle([{kind: 'smart', title: 'Videos'}], 'Videos'),
    ).toBeUndefined();
  });
});
