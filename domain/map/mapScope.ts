import {weakMapMemoize} from 'reselect';

import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import {type Cluster, findAssetCluster} from '@/domain/map/clustering';
import type {MapSource} from '@/domain/map/mapSource';
import type {Pin, PinLayout} from '@/domain/map/pinLayout';

// The lists are newest first. They are memoized, so that a double tap opens the
// same scope twice, which is one screen.

function listMembers(
  {clustering}: PinLayout,
  pins: readonly Pin[],
  maxCount: number,
): Asset[] {
  const {assets, runs} = clustering.source;
  const clusters = new Set<Cluster | undefined>(pins.map(pin => pin.cluster));
  const members: Asset[] = [];
  for (
    let runIndex = 0;
    runIndex < runs.length && members.length < maxCount;
    runIndex++
  ) {
    if (clustering.assignedCounts[runIndex] === 0) {
      continue;
    }
    const {startIndex, endIndex} = runs[runIndex];
    for (let assetIndex = startIndex; assetIndex < endIndex; assetIndex++) {
      if (clusters.has(findAssetCluster(clustering, assetIndex))) {
        members.push(assets[assetIndex]);
      }
    }
  }
  return members.slice(0, maxCount);
}

export const getPinAssets = weakMapMemoize(
  (layout: PinLayout, pin: Pin): readonly Asset[] =>
    listMembers(layout, [pin], Infinity),
);

/** The members of all pins. */
export const getAreaAssets = weakMapMemoize(
  (layout: PinLayout, maxCount: number): readonly Asset[] =>
    listMembers(layout, layout.pins, maxCount),
);

export const getLocatedAssets = weakMapMemoize(
  ({assets, locations}: MapSource, maxCount: number): readonly Asset[] =>
    assets
      .filter((_asset, index) => locations[index].latitude !== null)
      .slice(0, maxCount),
);

export const getMapScope = weakMapMemoize(
  (title: string, assets: readonly Asset[]): AssetScope => ({
    kind: 'ids',
    title,
    assetIds: assets.map(asset => asset.id),
    mediaFilter: 'all',
  }),
);
