export type DirectoryRefusal =
  | 'storageRoot'
  | 'mediaDirectory'
  /** A provider whose opaque ids do not show where a directory is. */
  | 'unknownLocation';

/** The document id is `<volume>:<path>`, percent-encoded. */
const STORAGE_TREE_URI_PATTERN =
  /^content:\/\/com\.android\.externalstorage\.documents\/tree\/[^/%]+%3A([^/]*)/i;
const MEDIA_DIRECTORY_PATTERN = /^(DCIM|Pictures|Movies)(\/|$)/i;

/** The path of an Android tree URI within its storage volume, if it has one. */
export function getPickedDirectoryPath(treeUri: string): string | null {
  const match = STORAGE_TREE_URI_PATTERN.exec(treeUri);
  return match && decodeURIComponent(match[1]);
}

/** An import removes its sources, so these would rewrite the camera roll. */
export function getDirectoryRefusal(treeUri: string): DirectoryRefusal | null {
  const path = getPickedDirectoryPath(treeUri);
  if (path === null) {
    return 'unknownLocation';
  }
  if (path === '') {
    return 'storageRoot';
  }
  return MEDIA_DIRECTORY_PATTERN.test(path) ? 'mediaDirectory' : null;
}
