import {normalizeAsset} from '@/domain/asset';

/** `date` is any string that `Date` parses; without a zone it is local time. */
export function createRawAsset({
  id = 'asset',
  date = '2026-06-26T07:42:00',
  ...overrides
} = {}) {
  const timeMs = new Date(date).getTime();
  return {
    id,
    uri: `ph://${id}`,
    filename: `${id}.jpg`,
    mediaType: 'photo',
    subtypes: [],
    creationTimeMs: timeMs,
    modificationTimeMs: timeMs,
    latitude: null,
    longitude: null,
    width: 1200,
    height: 800,
    durationMs: null,
    isFavorite: false,
    ...overrides,
  };
}

export function createAsset(overrides = {}) {
  return normalizeAsset(createRawAsset(overrides));
}
