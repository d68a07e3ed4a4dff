import type {Asset} from '@/domain/asset';

type OutputFile = {filename: string; format: 'jpeg' | 'png'};

/** JPEG would flatten the transparent pixels of these formats. */
const ALPHA_FORMAT_PATTERN = /\.(png|gif|webp|avif|tiff?|bmp)$/i;
const EXTENSION_PATTERN = /\.[^.]+$/;
/** Invalid in a file name in Android's shared storage. */
const UNSAFE_CHARACTER_PATTERN = /["*/:<>?\\|]/g;
const NAME_SUFFIX = '-edited';
/** At 4 bytes a character, the name stays under the limit of 255 bytes. */
const MAX_STEM_LENGTH = 60;

function getOutputStem(sourceFilename: string): string {
  const sourceStem = sourceFilename
    .replace(EXTENSION_PATTERN, '')
    .replace(UNSAFE_CHARACTER_PATTERN, '_');
  const stem =
    Array.from(sourceStem).slice(0, MAX_STEM_LENGTH).join('') || 'Photo';
  return stem.endsWith(NAME_SUFFIX) ? stem : stem + NAME_SUFFIX;
}

/** A source of unknown format may be transparent, so it is saved as PNG. */
export function getOutputFile(sourceFilename: string): OutputFile {
  const stem = getOutputStem(sourceFilename);
  const isOpaque =
    EXTENSION_PATTERN.test(sourceFilename) &&
    !ALPHA_FORMAT_PATTERN.test(sourceFilename);
  return isOpaque
    ? {filename: `${stem}.jpg`, format: 'jpeg'}
    : {filename: `${stem}.png`, format: 'png'};
}

/** A copy holds one frame, so it loses the motion of such an asset. */
export function hasMotion({mediaType, filename}: Asset): boolean {
  return mediaType === 'live' || /\.gif$/i.test(filename);
}
