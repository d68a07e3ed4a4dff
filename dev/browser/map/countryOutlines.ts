import type {Position} from 'geojson';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import {
  getWorldBounds,
  projectCoordinate,
  type WorldBounds,
  type WorldPoint,
  wrapDeltaX,
} from '@/domain/map/projection';

export type Outline = WorldBounds & {points: WorldPoint[]};

export type CountryOutlines = {coasts: Outline[]; borders: Outline[]};

const topology: Topology<{
  land: GeometryCollection;
  countries: GeometryCollection;
}> = require('world-atlas/countries-50m.json');

/** A line that crosses the antimeridian continues past the edge of the world. */
function createOutline(positions: Position[]): Outline {
  const points = positions.map(([longitude, latitude]) =>
    projectCoordinate({latitude, longitude}),
  );
  for (let index = 1; index < points.length; index++) {
    const previousX = points[index - 1].x;
    points[index].x = previousX + wrapDeltaX(points[index].x - previousX);
  }

  // Antarctica's coast goes around the world and closes through the pole.
  const startX = points[0].x;
  const endX = points[points.length - 1].x;
  if (Math.abs(endX - startX) > 0.5) {
    points.push({x: endX, y: 1}, {x: startX, y: 1});
  }
  return {...getWorldBounds(points), points};
}

const {land, countries} = topology.objects;

/** Import this module dynamically: it holds and decodes the whole atlas. */
export const COUNTRY_OUTLINES: CountryOutlines = {
  coasts: feature(topology, land)
    .features.flatMap(({geometry}) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .map(createOutline),
  borders: mesh(
    topology,
    countries,
    (first, second) => first !== second,
  ).coordinates.map(createOutline),
};
