import {areAssetsEqual} from '@/domain/asset';
import {createAsset} from '@/test/support/createAsset';

const MODIFICATION_TIME_MS = Date.UTC(2021, 4, 4, 12);

describe('normalizeAsset', () => {
  it.each([0, null, NaN, Infinity, 9e15])(
    'falls back to the modification time when creationTimeMs=%p',
    creationTimeMs => {
      const asset = createAsset({
        creationTimeMs,
        modificationTimeMs: MODIFICATION_TIME_MS,
      });

      expect(asset.timeMs).toBe(MODIFICATION_TIME_MS);
    },
  );

  it('keeps a creation time before 1970', () => {
    const asset = createAsset({
      date: '1954-08-01T12:00Z',
      modificationTimeMs: MODIFICATION_TIME_MS,
    });

    expect(new Date(asset.timeMs).toISOString()).toBe(
      '1954-08-01T12:00:00.000Z',
    );
  });

  it.each([
    [0, 0],
    [null, null],
    [12, null],
    [NaN, 5],
    [91, 5],
    [5, -181],
  ])('treats (%p, %p) as no location', (latitude, longitude) => {
    expect(createAsset({latitude, longitude})).toMatchObject({
      latitude: null,
      longitude: null,
    });
  });

  it.each([
    [0, 32.5],
    [51.48, 0],
  ])('keeps the location (%p, %p)', (latitude, longitude) => {
    expect(createAsset({latitude, longitude})).toMatchObject({
      latitude,
      longitude,
    });
  });

  it('derives the live media type from the livePhoto subtype', () => {
    expect(createAsset({subtypes: ['hdr', 'livePhoto']}).mediaType).toBe(
      'live',
    );
  });

  it('reports unknown dimensions as 0', () => {
    expect(createAsset({width: null, height: -1})).toMatchObject({
      width: 0,
      height: 0,
    });
  });
});

describe('areAssetsEqual', () => {
  it('accepts two reads of one asset', () => {
    expect(areAssetsEqual(createAsset(), createAsset())).toBe(true);
  });

  it.each(Object.keys(createAsset()))('compares %s', fieldName => {
    const changedAsset = {...createAsset(), [fieldName]: 'changed'};

    expect(areAssetsEqual(createAsset(), changedAsset)).toBe(false);
  });
});
