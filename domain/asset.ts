import {isValidCoordinate} from '@/domain/coordinate';

export type MediaType = 'photo' | 'video' | 'live';

/** An asset as a platform lists it: any value may be missing or invalid. */
export type RawAsset = {
  id: string;
  uri: string;
  filename: string | null;
  mediaType: 'photo' | 'video';
  /** PhotoKit subtype names. `livePhoto` and `screenshot` are interpreted. */
  subtypes: readonly string[];
  creationTimeMs: number | null;
  modificationTimeMs: number | null;
  latitude: number | null;
  longitude: number | null;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  isFavorite: boolean;
};

export type Asset = {
  readonly id: string;
  /** A source that expo-image and expo-video accept. */
  readonly uri: string;
  readonly filename: string;
  readonly mediaType: MediaType;
  readonly isScreenshot: boolean;
  /** The creation time, or the modification time if there is none. */
  readonly timeMs: number;
  readonly modificationTimeMs: number;
  /** `latitude` and `longitude` are both valid or both null. */
  readonly latitude: number | null;
  readonly longitude: number | null;
  /** Pixel dimensions in display orientation; 0 if unknown. */
  readonly width: number;
  readonly height: number;
  /** 0 for a photo. */
  readonly durationMs: number;
  readonly isFavorite: boolean;
};

/** The range of years 1 to 9999, which a `DayKey` can represent. */
const MIN_TIME_MS = -62_135_510_400_000;
const MAX_TIME_MS = 253_402_128_000_000;

/** Android reports a missing time as 0. A negative time is before 1970. */
function normalizeTime(timeMs: number | null): number | null {
  if (!timeMs || timeMs < MIN_TIME_MS || timeMs > MAX_TIME_MS) {
    return null;
  }
  return Math.trunc(timeMs);
}

function normalizeMagnitude(value: number | null): number {
  return value !== null && value > 0 ? value : 0;
}

export function normalizeAsset(rawAsset: RawAsset): Asset {
  const {latitude, longitude, subtypes} = rawAsset;
  const hasLocation = isValidCoordinate(latitude, longitude);
  const modificationTimeMs = normalizeTime(rawAsset.modificationTimeMs) ?? 0;

  return {
    id: rawAsset.id,
    uri: rawAsset.uri,
    filename: rawAsset.filename ?? '',
    mediaType: subtypes.includes('livePhoto') ? 'live' : rawAsset.mediaType,
    isScreenshot: subtypes.includes('screenshot'),
    timeMs: normalizeTime(rawAsset.creationTimeMs) ?? modificationTimeMs,
    modificationTimeMs,
    latitude: hasLocation ? latitude : null,
    longitude: hasLocation ? longitude : null,
    width: normalizeMagnitude(rawAsset.width),
    height: normalizeMagnitude(rawAsset.height),
    durationMs: normalizeMagnitude(rawAsset.durationMs),
    isFavorite: rawAsset.isFavorite,
  };
}

/** Names each field, because a reload compares every asset of the library. */
export function areAssetsEqual(first: Asset, second: Asset): boolean {
  return (
    first.id === second.id &&
    first.uri === second.uri &&
    first.filename === second.filename &&
    first.mediaType === second.mediaType &&
    first.isScreenshot === second.isScreenshot &&
    first.timeMs === second.timeMs &&
    first.modificationTimeMs === second.modificationTimeMs &&
    first.latitude === second.latitude &&
    first.longitude === second.longitude &&
    first.width === second.width &&
    first.height === second.height &&
    first.durationMs === second.durationMs &&
    first.isFavorite === second.isFavorite
  );
}
