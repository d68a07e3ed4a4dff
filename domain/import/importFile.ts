export type ImportFile = {
  /** Relative to the import directory, with `/` between its segments. */
  path: string;
  name: string;
  uri: string;
};

const PHOTO_NAME_PATTERN = /\.(jpg|jpeg|png|heic|gif)$/i;
const VIDEO_NAME_PATTERN = /\.(mov|mp4|m4v)$/i;

/** The size and type of the first box of a QuickTime or MP4 file. */
export const VIDEO_HEADER_BYTE_COUNT = 8;
const BOX_TYPE_OFFSET = 4;
const FIRST_BOX_TYPES = [
  'ftyp',
  'moov',
  'mdat',
  'wide',
  'free',
  'skip',
  'pnot',
];

/** Null for a file that an import skips. */
export function getFileMediaType(name: string): 'photo' | 'video' | null {
  if (PHOTO_NAME_PATTERN.test(name)) {
    return 'photo';
  }
  return VIDEO_NAME_PATTERN.test(name) ? 'video' : null;
}

export function isVideoHeader(header: Uint8Array): boolean {
  const boxType = header.subarray(BOX_TYPE_OFFSET, VIDEO_HEADER_BYTE_COUNT);
  return FIRST_BOX_TYPES.includes(String.fromCharCode(...boxType));
}
