import {weakMapMemoize} from 'reselect';

import type {Asset} from '@/domain/asset';
import {findFirstIndex} from '@/domain/binarySearch';
import {getCalendarDate, getDayKey} from '@/domain/dayKey';
import {createMapSource, type MapSource} from '@/domain/map/mapSource';

type LocatedYear = {year: number; locatedCount: number};

function getAssetYear(asset: Asset): number {
  return getCalendarDate(getDayKey(asset.timeMs)).year;
}

const getYearSource = weakMapMemoize(
  ({assets, locationIndex}: MapSource, year: number) => {
    const startIndex = findFirstIndex(
      assets,
      asset => getAssetYear(asset) <= year,
    );
    const endIndex = findFirstIndex(
      assets,
      asset => getAssetYear(asset) < year,
    );
    return createMapSource(assets.slice(startIndex, endIndex), locationIndex);
  },
);

/** `year` is in the local time zone; null selects all years. */
export function filterByYear(
  source: MapSource,
  year: number | null,
): MapSource {
  return year === null ? source : getYearSource(source, year);
}

/** The years that have a located asset, newest first. */
export function listLocatedYears(source: MapSource): LocatedYear[] {
  const locatedYears: LocatedYear[] = [];
  let assetIndex = 0;
  while (assetIndex < source.assets.length) {
    const year = getAssetYear(source.assets[assetIndex]);
    const {assets, locatedCount} = getYearSource(source, year);
    if (locatedCount > 0) {
      locatedYears.push({year, locatedCount});
    }
    assetIndex += Math.max(1, assets.length);
  }
  return locatedYears;
}
