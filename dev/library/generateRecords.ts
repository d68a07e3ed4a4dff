import {uniformFloat32} from 'pure-rand/distribution/uniformFloat32';
import {mersenne} from 'pure-rand/generator/mersenne';

import type {AssetRecord} from '@/dev/library/assetRecord';
import {HOME_LOCATION} from '@/dev/library/cameraRoll';
import {createAssetRecord, SAMPLE_PHOTOS} from '@/dev/library/samplePhotos';
import type {Coordinate} from '@/domain/coordinate';
import {MS_PER_DAY} from '@/domain/dayKey';

/**
 * `typical` is bursts of captures at home and on trips. `worstCase` has one day
 * of 5,000 assets, a twentieth at one coordinate, locations unrelated to dates
 * and a tenth without a creation time.
 */
export const LIBRARY_SHAPES = ['typical', 'worstCase'] as const;

export type LibraryShape = (typeof LIBRARY_SHAPES)[number];

type GeneratorOptions = {
  assetCount: number;
  shape: LibraryShape;
  seed: number;
  newestTimeMs: number;
  firstSequenceNumber?: number;
};

const TIME_SPAN_MS = 20 * 365 * MS_PER_DAY;
const MAX_BURST_SIZE = 24;
const LARGEST_DAY_SIZE = 5_000;
const CAPTURE_INTERVAL_MS = 2_000;
const TRIP_LOCATIONS = SAMPLE_PHOTOS.flatMap(photo => photo.location ?? []);

/** A seeded library that spans twenty years, newest first. */
export function generateRecords({
  assetCount,
  shape,
  seed,
  newestTimeMs,
  firstSequenceNumber = 1,
}: GeneratorOptions): AssetRecord[] {
  const generator = mersenne(seed);
  const isWorstCase = shape === 'worstCase';

  function getRandom(): number {
    return uniformFloat32(generator);
  }

  function pickElement<Element>(elements: readonly Element[]): Element {
    return elements[Math.floor(getRandom() * elements.length)];
  }

  function offsetLocation(
    center: Coordinate,
    rangeDegrees: number,
  ): Coordinate {
    return {
      latitude: center.latitude + (getRandom() - 0.5) * rangeDegrees,
      longitude: center.longitude + (getRandom() - 0.5) * rangeDegrees,
    };
  }

  function pickLocation(burstLocation: Coordinate): Coordinate | null {
    const draw = getRandom();
    if (draw < 0.15) {
      return null;
    }
    if (!isWorstCase) {
      return offsetLocation(burstLocation, 0.005);
    }
    return draw < 0.2
      ? HOME_LOCATION
      : offsetLocation(pickElement(TRIP_LOCATIONS), 20);
  }

  const records: AssetRecord[] = [];
  let timeMs = newestTimeMs;
  let regionCenter = HOME_LOCATION;
  let isLargestDayPending =
    isWorstCase && assetCount >= 2 * LARGEST_DAY_SIZE - firstSequenceNumber;

  while (records.length < assetCount) {
    let burstSize = 1 + Math.floor(getRandom() * MAX_BURST_SIZE);
    const gapMs = (2 * getRandom() * burstSize * TIME_SPAN_MS) / assetCount;
    if (isLargestDayPending && records.length >= assetCount / 3) {
      isLargestDayPending = false;
      burstSize = LARGEST_DAY_SIZE;
      timeMs = new Date(timeMs - MS_PER_DAY).setHours(18);
    }
    if (getRandom() < 0.1) {
      regionCenter =
        getRandom() < 0.6 ? HOME_LOCATION : pickElement(TRIP_LOCATIONS);
    }
    const burstLocation = offsetLocation(regionCenter, 0.4);
    const endIndex = Math.min(assetCount, records.length + burstSize);

    while (records.length < endIndex) {
      timeMs -= CAPTURE_INTERVAL_MS;
      const record = createAssetRecord(pickElement(SAMPLE_PHOTOS), {
        sequenceNumber: firstSequenceNumber + records.length,
        timeMs,
        location: pickLocation(burstLocation),
      });
      if (isWorstCase && getRandom() < 0.1) {
        record.creationTimeMs = null;
      }
      records.push(record);
    }
    timeMs -= Math.round(gapMs);
  }
  return records;
}
