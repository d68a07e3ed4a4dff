import {normalizeAlbumTitle, validateAlbumTitle} from '@/domain/album';

/** Returns the normalized title. Android would nest a title that has a slash. */
export function requireValidTitle(
  title: string,
  options: {isDirectoryBased: boolean},
): string {
  const titleError = validateAlbumTitle(title, options);
  if (titleError) {
    throw new Error(`Invalid album title=${title}, titleError=${titleError}`);
  }
  return normalizeAlbumTitle(title);
}
