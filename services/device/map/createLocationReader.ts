import {partition} from 'es-toolkit/array';
import {Asset as DeviceAsset} from 'expo-media-library';
import {getAssetsAsync} from 'expo-media-library/legacy';
import {PermissionsAndroid, Platform} from 'react-native';

import type {Asset} from '@/domain/asset';
import type {Coordinate} from '@/domain/coordinate';
import type {LocationReader} from '@/services/locationReader';
import type {Logger} from '@/services/logger';

/** Fewer photos are mostly far apart in time, so a page would miss them. */
const MIN_PAGED_PHOTO_COUNT = 32;

/** A class id is a content URI that ends in the legacy API's row id. */
function getRowId(assetId: string): string {
  return assetId.slice(assetId.lastIndexOf('/') + 1);
}

export function createLocationReader(logger: Logger): LocationReader {
  /**
   * The locations by row id in the time range of `photos`. A page parses 32
   * files at a time, but omits the photos that have no creation time.
   */
  async function readLocationPage(
    photos: readonly Asset[],
  ): Promise<Map<string, Coordinate | null>> {
    if (photos.length < MIN_PAGED_PHOTO_COUNT) {
      return new Map();
    }
    try {
      const page = await getAssetsAsync({
        first: photos.length,
        mediaType: 'photo',
        sortBy: 'creationTime',
        createdBefore: photos[0].timeMs + 1,
        createdAfter: photos[photos.length - 1].timeMs - 1,
        resolveWithFullInfo: true,
      });
      return new Map(page.assets.map(row => [row.id, row.location ?? null]));
    } catch (error) {
      // One file can reject the page; the photos are then read singly.
      logger.logError(
        `Failed to read a location page, photoCount=${photos.length}`,
        error,
      );
      return new Map();
    }
  }

  /** Resolves to undefined if the file is unreadable. */
  async function readLocation(
    assetId: string,
  ): Promise<Coordinate | null | undefined> {
    try {
      return await new DeviceAsset(assetId).getLocation();
    } catch (error) {
      logger.logError(
        `Failed to read the location of assetId=${assetId}`,
        error,
      );
      return undefined;
    }
  }

  return {
    isRequired: Platform.OS === 'android',
    hasLocationAccess: () =>
      PermissionsAndroid.check(
        PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION,
      ),
    readLocations: async assets => {
      const [videos, photos] = partition(
        assets,
        asset => asset.mediaType === 'video',
      );
      const locationsByRowId = await readLocationPage(photos);
      const locations = new Map<string, Coordinate | null>(
        videos.map(video => [video.id, null]),
      );
      for (const {id} of photos) {
        const rowId = getRowId(id);
        const location = locationsByRowId.has(rowId)
          ? locationsByRowId.get(rowId)
          : await readLocation(id);
        if (location !== undefined) {
          locations.set(id, location);
        }
      }
      return locations;
    },
  };
}
