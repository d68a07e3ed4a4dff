import type {MapSource} from '@/domain/map/mapSource';
import {
  getWorldSize,
  type WorldPoint,
  wrapDeltaX,
} from '@/domain/map/projection';

/** In points at the current zoom. */
export const CLUSTER_RADIUS = 60;

export type Cluster = {
  /** Its index in `Clustering.clusters`. */
  index: number;
  /** The location of the asset at `anchorAssetIndex`, which started it. */
  point: WorldPoint;
  anchorAssetIndex: number;
  newestAssetIndex: number;
  assetCount: number;
};

/** The clusters of one source at one zoom, for the viewports seen so far. */
export type Clustering = {
  source: MapSource;
  zoom: number;
  /** Only a cluster that was inside a viewport is guaranteed to be complete. */
  clusters: Cluster[];
  /** Per located asset, the index of its cluster plus 1; 0 if it has none. */
  clusterNumbers: Uint32Array;
  /** Per run, how many of its assets have a cluster. */
  assignedCounts: Uint32Array;
};

/** `CLUSTER_RADIUS` in the unit of a `WorldPoint`. */
export function getWorldRadius(zoom: number): number {
  return CLUSTER_RADIUS / getWorldSize(zoom);
}

export function createClustering(source: MapSource, zoom: number): Clustering {
  return {
    source,
    zoom,
    clusters: [],
    clusterNumbers: new Uint32Array(source.assets.length),
    assignedCounts: new Uint32Array(source.runs.length),
  };
}

export function copyClustering(clustering: Clustering): Clustering {
  return {
    ...clustering,
    clusters: clustering.clusters.map(cluster => ({...cluster})),
    clusterNumbers: clustering.clusterNumbers.slice(),
    assignedCounts: clustering.assignedCounts.slice(),
  };
}

export function findClusterWithinRadius(
  clusters: readonly Cluster[],
  {x, y}: WorldPoint,
  worldRadius: number,
): Cluster | undefined {
  const squaredRadius = worldRadius * worldRadius;
  return clusters.find(({point}) => {
    const squaredDeltaY = (point.y - y) * (point.y - y);
    return (
      squaredDeltaY <= squaredRadius &&
      squaredDeltaY + wrapDeltaX(point.x - x) ** 2 <= squaredRadius
    );
  });
}

/** Undefined for an asset without a location or outside every viewport so far. */
export function findAssetCluster(
  {source, clusters, clusterNumbers}: Clustering,
  assetIndex: number,
): Cluster | undefined {
  const clusterNumber = clusterNumbers[assetIndex];
  return clusterNumber > 0 && source.locations[assetIndex].latitude !== null
    ? clusters[clusterNumber - 1]
    : undefined;
}
