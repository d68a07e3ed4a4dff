import {delay} from 'es-toolkit/promise';

import {type FakeDevice, getAccessibleRecord} from '@/dev/fakes/fakeDevice';
import type {Coordinate} from '@/domain/coordinate';
import type {LocationReader} from '@/services/locationReader';

/**
 * `?mediaLocationAccess=denied` withholds ACCESS_MEDIA_LOCATION, and
 * `?locationReadDurationMs=3` makes each file take as long as on a phone.
 */
export function createFakeLocationReader(device: FakeDevice): LocationReader {
  function hasLocationAccess(): boolean {
    return device.parameters.mediaLocationAccess !== 'denied';
  }

  function readLocation(assetId: string): Coordinate | null {
    const {mediaType, latitude, longitude} = getAccessibleRecord(
      device,
      assetId,
    );
    const isReadable = mediaType === 'photo' && hasLocationAccess();
    return isReadable && latitude !== null && longitude !== null
      ? {latitude, longitude}
      : null;
  }

  return {
    isRequired: device.info.platform === 'android',
    hasLocationAccess: async () => {
      await device.beginCall('hasLocationAccess');
      return hasLocationAccess();
    },
    readLocations: async assets => {
      await device.beginCall('readLocations');
      const {locationReadDurationMs} = device.parameters;
      if (locationReadDurationMs) {
        await delay(Number(locationReadDurationMs) * assets.length);
      }
      return new Map(
        assets
          .filter(({id}) => device.isAccessible(id))
          .map(({id}) => [id, readLocation(id)]),
      );
    },
  };
}
