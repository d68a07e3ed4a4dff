import {getAssetsAsync} from 'expo-media-library/legacy';

import {createLocationReader} from '@/services/device/map/createLocationReader';
import {createAsset} from '@/test/support/createAsset';

const mockGetLocation = jest.fn();
jest.mock('expo-media-library', () => ({
  Asset: class {
    constructor(id) {
      this.getLocation = () => mockGetLocation(id);
    }
  },
}));
jest.mock('expo-media-library/legacy', () => ({getAssetsAsync: jest.fn()}));

const LOCATION = {latitude: 48, longitude: 11};
const PHOTOS = Array.from({length: 40}, (_value, index) =>
  createAsset({
    id: `content://media/external/images/media/${index}`,
    date: 9_000 - index,
  }),
);
const ROWS = PHOTOS.map((_photo, index) => ({
  id: String(index),
  location: LOCATION,
}));

function readLocations(assets) {
  return createLocationReader({logError: jest.fn()}).readLocations(assets);
}

beforeEach(() => {
  getAssetsAsync.mockReset().mockResolvedValue({assets: ROWS});
  mockGetLocation.mockReset().mockResolvedValue(null);
});

describe('Android location reader', () => {
  it('requests one page whose exclusive time range holds the photos', async () => {
    await readLocations(PHOTOS);

    expect(getAssetsAsync).toHaveBeenCalledWith({
      first: 40,
      mediaType: 'photo',
      sortBy: 'creationTime',
      createdBefore: 9_001,
      createdAfter: 8_960,
      resolveWithFullInfo: true,
    });
  });

  it('joins the rows of a page on the last segment of the id', async () => {
    const locations = await readLocations(PHOTOS);

    expect(locations.get('content://media/external/images/media/7')).toEqual(
      LOCATION,
    );
  });

  it('reads singly only the photos that the page omits', async () => {
    getAssetsAsync.mockResolvedValue({assets: ROWS.slice(1)});

    await readLocations(PHOTOS);

    expect(mockGetLocation.mock.calls).toEqual([[PHOTOS[0].id]]);
  });

  it('reads each photo singly when the page rejects', async () => {
    getAssetsAsync.mockRejectedValue(new Error('ERR_UNABLE_TO_LOAD'));

    await readLocations(PHOTOS);

    expect(mockGetLocation).toHaveBeenCalledTimes(40);
  });

  it('omits an unreadable file', async () => {
    mockGetLocation.mockRejectedValueOnce(new Error('FileNotFoundException'));

    const locations = await readLocations(PHOTOS.slice(0, 2));

    expect(locations).toEqual(new Map([[PHOTOS[1].id, null]]));
  });

  it('reports no location for a video without a device call', async () => {
    const locations = await readLocations([
      createAsset({id: 'v', mediaType: 'video'}),
    ]);

    expect(locations).toEqual(new Map([['v', null]]));
    expect(mockGetLocation).not.toHaveBeenCalled();
  });
});
