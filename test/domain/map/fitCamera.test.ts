import {fitCamera} from '@/domain/map/fitCamera';
import {
  createSourceAt,
  MAP_SIZE,
  MUNICH,
  ROME,
} from '@/test/support/mapFixtures';

const SYDNEY = [-33.86, 151.21];
const SAN_FRANCISCO = [37.77, -122.42];

function fitCoordinates(coordinates) {
  return fitCamera(createSourceAt(coordinates), MAP_SIZE);
}

describe('fitCamera', () => {
  it('centers a single location at zoom 10', () => {
    const {center, zoom} = fitCoordinates([MUNICH]);

    expect(center.latitude).toBeCloseTo(48.137);
    expect(center.longitude).toBeCloseTo(11.575);
    expect(zoom).toBe(10);
  });

  it('fits the shorter span across longitude 180', () => {
    const {center} = fitCoordinates([
      [-17, 177],
      [-17, -179],
    ]);

    expect(center.longitude).toBeCloseTo(179);
  });

  it('shows the region with the most assets when they span the world', () => {
    const {center} = fitCoordinates([
      SYDNEY,
      SAN_FRANCISCO,
      MUNICH,
      MUNICH,
      ROME,
    ]);

    expect(center.latitude).toBeCloseTo(45.1, 1);
    expect(center.longitude).toBeCloseTo(12, 1);
  });

  it('shows the world when nothing has a location', () => {
    const {center} = fitCoordinates([[null, null]]);

    expect(center.latitude).toBeCloseTo(0);
    expect(center.longitude).toBeCloseTo(0);
  });
});
