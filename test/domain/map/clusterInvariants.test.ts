import fc from 'fast-check';

import {findAssetCluster} from '@/domain/map/clustering';
import {getPinAssets} from '@/domain/map/mapScope';
import {buildPinLayout} from '@/domain/map/pinLayout';
import {createSourceAt, createViewport} from '@/test/support/mapFixtures';

const PROPERTY_OPTIONS = {seed: 20260628, numRuns: 150};
const TOLERANCE = 0.001;

// The projection is written out again, so that the tests do not rely on the app's.
function getPixel({latitude, longitude}, zoom) {
  const worldSize = 512 * 2 ** zoom;
  const mercatorY = Math.log(
    Math.tan(Math.PI / 4 + (latitude * Math.PI) / 360),
  );
  const y = Math.min(1, Math.max(0, 0.5 - mercatorY / (2 * Math.PI)));
  return {x: ((longitude + 180) / 360) * worldSize, y: y * worldSize};
}

function getPixelOffset(first, second, zoom) {
  const [start, end] = [getPixel(first, zoom), getPixel(second, zoom)];
  const deltaX = Math.abs(end.x - start.x);
  return {
    x: Math.min(deltaX, 512 * 2 ** zoom - deltaX),
    y: Math.abs(end.y - start.y),
  };
}

function getPixelDistance(first, second, zoom) {
  const {x, y} = getPixelOffset(first, second, zoom);
  return Math.hypot(x, y);
}

function offsetCoordinate([latitude, longitude], [x, y], zoom) {
  const degreesPerPixel = 360 / (512 * 2 ** zoom);
  const eastwardLongitude = longitude + x * degreesPerPixel + 180 + 3600;
  return [
    Math.min(90, Math.max(-90, latitude + y * degreesPerPixel * 0.6)),
    (eastwardLongitude % 360) - 180,
  ];
}

function createOffsetArbitrary(maxDistance) {
  const distance = fc.integer({min: -maxDistance, max: maxDistance});
  return fc.tuple(distance, distance);
}

/**
 * Consecutive photos, often enough to fill a `LocationRun`: at one coordinate, a
 * few pixels apart or scattered.
 */
const burstArbitrary = fc.record({
  origin: createOffsetArbitrary(400),
  offsets: fc.constantFrom(0, 12, 150).chain(spread =>
    fc.array(fc.option(createOffsetArbitrary(spread)), {
      maxLength: 120,
      size: 'max',
    }),
  ),
});

const scenarioArbitrary = fc.record({
  center: fc.tuple(
    fc.integer({min: -80, max: 80}),
    fc.oneof(fc.constantFrom(-180, 180), fc.integer({min: -180, max: 180})),
  ),
  zoom: fc.oneof(fc.nat(30), fc.nat(200)).map(tenths => tenths / 10),
  bursts: fc.array(burstArbitrary, {maxLength: 12, size: 'max'}),
  pans: fc.array(createOffsetArbitrary(250), {minLength: 2, maxLength: 4}),
});

/** The layout after each pan. */
function buildLayouts({center, zoom, bursts, pans}) {
  const source = createSourceAt(
    bursts.flatMap(({origin, offsets}) =>
      offsets.map(offset =>
        offset
          ? offsetCoordinate(
              offsetCoordinate(center, origin, zoom),
              offset,
              zoom,
            )
          : [null, null],
      ),
    ),
  );
  const layouts = [];
  for (const pan of pans) {
    const viewport = createViewport(offsetCoordinate(center, pan, zoom), zoom);
    layouts.push(buildPinLayout(source, viewport, layouts.at(-1) ?? null));
  }
  return layouts;
}

function assertEachLayout(isValid) {
  fc.assert(
    fc.property(scenarioArbitrary, scenario =>
      buildLayouts(scenario).every(layout => isValid(layout, scenario.zoom)),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('clustering invariants', () => {
  it('keeps pins at least 60 px apart', () => {
    assertEachLayout(({pins}, zoom) =>
      pins.every((pin, index) =>
        pins
          .slice(0, index)
          .every(
            other =>
              getPixelDistance(pin.coordinate, other.coordinate, zoom) >=
              60 - TOLERANCE,
          ),
      ),
    );
  });

  it('keeps each member within 60 px of its pin', () => {
    assertEachLayout((layout, zoom) =>
      layout.pins.every(pin =>
        getPinAssets(layout, pin).every(
          asset =>
            getPixelDistance(asset, pin.coordinate, zoom) <= 60 + TOLERANCE,
        ),
      ),
    );
  });

  it('counts the members of each pin exactly', () => {
    assertEachLayout(layout =>
      layout.pins.every(
        pin => pin.cluster.assetCount === getPinAssets(layout, pin).length,
      ),
    );
  });

  it('shows the newest member on each pin', () => {
    assertEachLayout(layout =>
      layout.pins.every(
        pin => pin.newestAsset === getPinAssets(layout, pin)[0],
      ),
    );
  });

  it('assigns every located asset within 60 px of the viewport', () => {
    assertEachLayout(({clustering, viewport: {camera, size}}, zoom) =>
      clustering.source.assets.every((asset, assetIndex) => {
        if (
          asset.latitude === null ||
          findAssetCluster(clustering, assetIndex)
        ) {
          return true;
        }
        const {x, y} = getPixelOffset(camera.center, asset, zoom);
        return x > size.width / 2 + 60 || y > size.height / 2 + 60;
      }),
    );
  });

  it('leaves the pins that were shown unchanged by panning', () => {
    fc.assert(
      fc.property(scenarioArbitrary, scenario => {
        const pans = [...scenario.pans, scenario.pans[0]];

        const clustersPerPan = buildLayouts({...scenario, pans}).map(({pins}) =>
          pins.map(pin => pin.cluster),
        );

        expect(clustersPerPan.at(-1)).toEqual(clustersPerPan[0]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
