import {getAreaAssets, getPinAssets} from '@/domain/map/mapScope';
import {buildPinLayout} from '@/domain/map/pinLayout';
import {MAX_ZOOM} from '@/domain/map/viewport';
import {
  createSourceAt,
  createViewport,
  MUNICH,
  ROME,
} from '@/test/support/mapFixtures';

/** 45.5 px apart at zoom 5, and 91 px at zoom 6. */
const NEIGHBORS = [
  [10, 20],
  [10, 21],
];

function getPinCounts({pins}) {
  return pins.map(pin => pin.cluster.assetCount);
}

function changeZoom(startZoom, endZoom) {
  const source = createSourceAt(NEIGHBORS);
  const layout = buildPinLayout(
    source,
    createViewport([10, 21], startZoom),
    null,
  );
  return buildPinLayout(source, createViewport([10, 21], endZoom), layout);
}

describe('buildPinLayout', () => {
  it('shows pins on both sides of longitude 180', () => {
    const source = createSourceAt([
      [-17, 178],
      [-17, -178],
    ]);

    const layout = buildPinLayout(source, createViewport([-17, 179], 5), null);

    expect(getPinCounts(layout)).toEqual([1, 1]);
  });

  it('clusters across longitude 180', () => {
    const source = createSourceAt([
      [-17, 179.9],
      [-17, -179.9],
      [-17, 180],
      [-17, -180],
    ]);

    const layout = buildPinLayout(source, createViewport([-17, 179], 5), null);

    expect(getPinCounts(layout)).toEqual([4]);
  });

  it('gives 10 assets at one coordinate one pin at the maximum zoom', () => {
    const source = createSourceAt(Array(10).fill(MUNICH));

    const layout = buildPinLayout(
      source,
      createViewport(MUNICH, MAX_ZOOM),
      null,
    );

    expect(getPinCounts(layout)).toEqual([10]);
    expect(getPinAssets(layout, layout.pins[0])).toHaveLength(10);
  });

  it('shows a photo from the pole at the edge of the world', () => {
    const source = createSourceAt([[90, 10]]);

    const layout = buildPinLayout(source, createViewport([80, 10], 2), null);

    expect(layout.pins[0].coordinate.latitude).toBeCloseTo(85.051, 3);
  });

  it('counts only the assets of the pins in view', () => {
    const source = createSourceAt([MUNICH, ROME, MUNICH]);

    const layout = buildPinLayout(source, createViewport(MUNICH, 8), null);

    expect(layout.assetCount).toBe(2);
  });

  it('lists the newest assets of all pins up to a maximum count', () => {
    const source = createSourceAt([MUNICH, ROME, [null, null], MUNICH, ROME]);

    const layout = buildPinLayout(source, createViewport(MUNICH, 4), null);

    expect(getAreaAssets(layout, 3).map(asset => asset.id)).toEqual([
      'a0',
      'a1',
      'a3',
    ]);
  });

  it('starts a pin that splits off at its parent', () => {
    const {pins} = changeZoom(5, 6);

    expect(pins.map(pin => pin.key)).toEqual(['a0', 'a1']);
    expect(pins[1].parentOffset.x).toBeCloseTo(-91, 0);
  });

  it('moves a merged pin to its new parent', () => {
    const {mergedPins} = changeZoom(6, 5);

    expect(mergedPins.map(pin => pin.key)).toEqual(['a1']);
    expect(mergedPins[0].parentOffset.x).toBeCloseTo(-45.5, 0);
  });

  it('limits the offset of a parent that is far off screen', () => {
    const {pins} = changeZoom(5, 15);

    expect(pins[0].parentOffset.x).toBeCloseTo(-240);
  });

  it('keeps no pin of an earlier source for an animation', () => {
    const layout = changeZoom(5, 6);
    const source = createSourceAt([NEIGHBORS[0]]);

    const {mergedPins} = buildPinLayout(
      source,
      createViewport([10, 21], 5),
      layout,
    );

    expect(mergedPins).toEqual([]);
  });
});
