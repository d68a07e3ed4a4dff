const FILE_SCHEME = 'file://';

/** Android's `MimeTypeMap` finds no extension in a name with a raw `'!~*`. */
export function encodePathSegment(name: string): string {
  return encodeURIComponent(name).replace(
    /['!~*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Completes the percent-encoding of `fileUri`, without encoding it twice. */
export function normalizeFileUri(fileUri: string): string {
  if (!fileUri.startsWith(FILE_SCHEME)) {
    throw new Error(`Expected a ${FILE_SCHEME} URI, fileUri=${fileUri}`);
  }
  const segments = fileUri
    .slice(FILE_SCHEME.length)
    .split('/')
    .map(segment => encodePathSegment(decodeURIComponent(segment)));
  return FILE_SCHEME + segments.join('/');
}

export function getUriFilename(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
}
