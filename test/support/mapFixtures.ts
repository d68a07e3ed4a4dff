import {createMapSource} from '@/domain/map/mapSource';
import {createAsset, createRawAsset} from '@/test/support/createAsset';

const NEWEST_TIME_MS = new Date('2026-06-26T12:00:00').getTime();

export const MAP_SIZE = {width: 390, height: 700};
export const MUNICH = [48.137, 11.575];
export const ROME = [41.89, 12.492];

function createAssetFields(coordinates) {
  return coordinates.map(([latitude, longitude], index) => ({
    id: `a${index}`,
    date: NEWEST_TIME_MS - index * 1000,
    latitude,
    longitude,
  }));
}

/** One asset per `[latitude, longitude]`, newest first, with the ids a0, a1, … */
export function createRawAssetsAt(coordinates) {
  return createAssetFields(coordinates).map(createRawAsset);
}

export function createSourceAt(coordinates) {
  return createMapSource(createAssetFields(coordinates).map(createAsset), null);
}

export function createViewport([latitude, longitude], zoom, size = MAP_SIZE) {
  return {camera: {center: {latitude, longitude}, zoom}, size};
}
