export type Album = {
  id: string;
  title: string;
  kind: 'user' | 'smart';
  assetCount: number;
  coverAssetId: string | null;
};

export type AlbumAddition = {addedCount: number; skippedCount: number};

export type AlbumTitleError = 'empty' | 'tooLong' | 'invalidCharacter';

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

export function findUserAlbumByTitle(
  albums: readonly Album[],
  title: string,
): Album | undefined {
  const normalizedTitle = normalizeAlbumTitle(title);
  return albums.find(
    album =>
      album.kind === 'user' &&
      normalizeAlbumTitle(album.title) === normalizedTitle,
  );
}
