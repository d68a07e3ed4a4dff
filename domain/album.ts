export type Album = {
  id: string;
  title: string;
  kind: 'user' | 'smart';
  assetCount: number;
  coverAssetId: string | null;
};

export type AlbumAddition = {addedCount: number; skippedCount: number};

export type AlbumTitleError =
  'empty' | 'tooLong' | 'invalidCharacter' | 'reserved' | 'duplicate';

/** Android has no media subtypes: only this directory name marks a screenshot. */
export const SCREENSHOTS_TITLE = 'Screenshots';

/** Android's limit for a directory name. */
const MAX_TITLE_BYTE_COUNT = 255;
const INVALID_DIRECTORY_NAME_PATTERN = /^\.|["*/:<>?\\|\p{Cc}]/u;

/** macOS writes file names decomposed (NFD); titles are stored composed. */
export function normalizeAlbumTitle(title: string): string {
  return title.trim().normalize('NFC');
}

export function validateAlbumTitle(
  title: string,
  {isDirectoryBased}: {isDirectoryBased: boolean},
): AlbumTitleError | null {
  const normalizedTitle = normalizeAlbumTitle(title);
  if (normalizedTitle === '') {
    return 'empty';
  }
  if (new TextEncoder().encode(normalizedTitle).length > MAX_TITLE_BYTE_COUNT) {
    return 'tooLong';
  }
  if (
    isDirectoryBased &&
    INVALID_DIRECTORY_NAME_PATTERN.test(normalizedTitle)
  ) {
    return 'invalidCharacter';
  }
  return null;
}

/** Android's shared storage ignores case: "shop" is the directory "Shop". */
export function areAlbumTitlesEqual(
  firstTitle: string,
  secondTitle: string,
  {isDirectoryBased}: {isDirectoryBased: boolean},
): boolean {
  const first = normalizeAlbumTitle(firstTitle);
  const second = normalizeAlbumTitle(secondTitle);
  return isDirectoryBased
    ? first.toLowerCase() === second.toLowerCase()
    : first === second;
}

export function validateNewAlbumTitle(
  title: string,
  albums: readonly Album[],
  options: {isDirectoryBased: boolean},
): AlbumTitleError | null {
  if (
    options.isDirectoryBased &&
    areAlbumTitlesEqual(title, SCREENSHOTS_TITLE, options)
  ) {
    return 'reserved';
  }
  const isDuplicate = albums.some(
    album =>
      album.kind === 'user' && areAlbumTitlesEqual(title, album.title, options),
  );
  return isDuplicate ? 'duplicate' : validateAlbumTitle(title, options);
}
