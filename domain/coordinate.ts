export type Coordinate = {latitude: number; longitude: number};

/** Cameras without a GPS fix write (0, 0), so that pair is not a location. */
export function isValidCoordinate(
  latitude: number | null,
  longitude: number | null,
): boolean {
  if (latitude === null || longitude === null) {
    return false;
  }
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude !== 0 || longitude !== 0);
}
