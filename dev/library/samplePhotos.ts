import type {AssetRecord} from '@/dev/library/assetRecord';
import credits from '@/dev/public/photos/credits.json';
import type {Coordinate} from '@/domain/coordinate';
import type {RawExif} from '@/services/assetReader';

type Credit = (typeof credits)[number];

export type SamplePhoto = {
  name: string;
  category: string;
  location: Coordinate | null;
  media: Pick<
    AssetRecord,
    | 'uri'
    | 'width'
    | 'height'
    | 'mediaType'
    | 'subtypes'
    | 'durationMs'
    | 'videoUri'
    | 'exif'
    | 'fileSize'
  >;
};

/** The photos that have a clip in `public/clips`. */
const VIDEO_DURATIONS_MS: Partial<Record<string, number>> = {
  otters: 8_000,
  'giraffes-savanna': 6_000,
  'coral-reef': 7_000,
  'singapore-skyline-dusk': 5_000,
};
const LIVE_PHOTO_NAMES = [
  'dandelions-sunset',
  'red-panda',
  'blue-flowers',
  'kitten-yarn',
];

/** Invented, for the photographs whose credit records no camera. */
const PHONE_CAMERA = {
  make: 'Apple',
  model: 'iPhone 15 Pro',
  lens: 'iPhone 15 Pro back triple camera 6.86mm f/1.78',
  fNumber: 1.78,
  exposure: 0.0008,
  iso: 64,
  focalLength: 6.86,
};

/** Typical of a camera JPEG. */
const BYTES_PER_PIXEL = 0.4;

function createExif(credit: Credit): RawExif {
  const camera: Partial<typeof PHONE_CAMERA> = credit.exif ?? PHONE_CAMERA;
  return {
    PixelWidth: credit.width,
    PixelHeight: credit.height,
    ColorModel: 'RGB',
    '{TIFF}': {
      Make: camera.make,
      Model: camera.model,
      Artist: credit.author,
      Copyright: credit.licence,
    },
    '{Exif}': {
      LensModel: camera.lens,
      FNumber: camera.fNumber,
      ExposureTime: camera.exposure,
      ISOSpeedRatings: camera.iso && [camera.iso],
      FocalLength: camera.focalLength,
    },
  };
}

function createSamplePhoto(credit: Credit): SamplePhoto {
  const name = credit.file.replace('.jpg', '');
  const durationMs = VIDEO_DURATIONS_MS[name] ?? null;
  const isLivePhoto = LIVE_PHOTO_NAMES.includes(name);

  return {
    name,
    category: credit.category,
    location: credit.approximateLocation,
    media: {
      uri: `/photos/${credit.file}`,
      width: credit.width,
      height: credit.height,
      fileSize: Math.round(credit.width * credit.height * BYTES_PER_PIXEL),
      mediaType: durationMs === null ? 'photo' : 'video',
      subtypes: isLivePhoto ? ['livePhoto'] : [],
      durationMs,
      videoUri:
        isLivePhoto || durationMs !== null ? `/clips/${name}.mp4` : undefined,
      exif: durationMs === null ? createExif(credit) : {},
    },
  };
}

function createSampleScreenshot(name: string): SamplePhoto {
  return {
    name,
    category: 'screenshot',
    location: null,
    media: {
      uri: `/screenshots/${name}.png`,
      width: 585,
      height: 1266,
      mediaType: 'photo',
      subtypes: ['screenshot'],
      durationMs: null,
    },
  };
}

export const SAMPLE_PHOTOS: readonly SamplePhoto[] = [
  ...credits.map(createSamplePhoto),
  ...['train-ticket', 'packing-list', 'weather'].map(createSampleScreenshot),
];

export function getSamplePhoto(name: string): SamplePhoto {
  const photo = SAMPLE_PHOTOS.find(other => other.name === name);
  if (!photo) {
    throw new Error(`No sample photo has name=${name}`);
  }
  return photo;
}

type Capture = {
  sequenceNumber: number;
  timeMs: number;
  location: Coordinate | null;
};

function getExtension({media, category}: SamplePhoto): string {
  if (media.mediaType === 'video') {
    return 'MP4';
  }
  return category === 'screenshot' ? 'PNG' : 'JPG';
}

export function createAssetRecord(
  photo: SamplePhoto,
  {sequenceNumber, timeMs, location}: Capture,
): AssetRecord {
  const {media} = photo;
  return {
    id: `a${sequenceNumber}`,
    uri: media.uri,
    filename: `IMG_${1000 + (sequenceNumber % 9000)}.${getExtension(photo)}`,
    mediaType: media.mediaType,
    subtypes: media.subtypes,
    creationTimeMs: timeMs,
    modificationTimeMs: timeMs,
    latitude: location?.latitude ?? null,
    longitude: location?.longitude ?? null,
    width: media.width,
    height: media.height,
    durationMs: media.durationMs,
    isFavorite: sequenceNumber % 11 === 1,
    isCloudOnly: sequenceNumber % 13 === 9,
    exif: media.exif,
    fileSize: media.fileSize,
    videoUri: media.videoUri,
  };
}
