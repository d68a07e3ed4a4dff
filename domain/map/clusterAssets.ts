import {
  type Cluster,
  CLUSTER_RADIUS,
  type Clustering,
  copyClustering,
  createClustering,
  findClusterWithinRadius,
  getWorldRadius,
} from '@/domain/map/clustering';
import {createCoverageGrid} from '@/domain/map/coverageGrid';
import type {LocationRun} from '@/domain/map/locationRuns';
import type {MapSource} from '@/domain/map/mapSource';
import {projectCoordinate, type WorldPoint} from '@/domain/map/projection';
import {
  expandViewport,
  filterByViewport,
  type Viewport,
} from '@/domain/map/viewport';

/** A pan can change the reported zoom by a rounding error. */
const ZOOM_TOLERANCE = 1e-6;

function addMembers(
  cluster: Cluster,
  newestAssetIndex: number,
  assetCount: number,
): void {
  cluster.assetCount += assetCount;
  if (newestAssetIndex < cluster.newestAssetIndex) {
    cluster.newestAssetIndex = newestAssetIndex;
  }
}

/**
 * Takes each unassigned asset within `CLUSTER_RADIUS` of `viewport`, newest
 * first, and adds it to a cluster within that radius or starts a cluster at its
 * location. A cluster inside the viewport is then complete, so continuing from
 * `previous` after a pan cannot change it.
 */
export function clusterAssets(
  source: MapSource,
  viewport: Viewport,
  previous: Clustering | null,
): Clustering {
  const {locations, runs} = source;
  const {zoom} = viewport.camera;
  const clustering =
    previous?.source === source &&
    Math.abs(previous.zoom - zoom) < ZOOM_TOLERANCE
      ? copyClustering(previous)
      : createClustering(source, zoom);
  const {clusters, clusterNumbers, assignedCounts} = clustering;
  const worldRadius = getWorldRadius(zoom);
  const nearbyClusters = filterByViewport(
    clusters,
    expandViewport(viewport, 2 * CLUSTER_RADIUS),
  );
  const grid = createCoverageGrid(expandViewport(viewport, CLUSTER_RADIUS));

  function findOrStartCluster(point: WorldPoint, assetIndex: number): Cluster {
    let cluster = findClusterWithinRadius(nearbyClusters, point, worldRadius);
    if (!cluster) {
      cluster = {
        index: clusters.length,
        point,
        anchorAssetIndex: assetIndex,
        newestAssetIndex: assetIndex,
        assetCount: 0,
      };
      clusters.push(cluster);
      nearbyClusters.push(cluster);
    }
    grid.addCluster(cluster);
    return cluster;
  }

  /** Returns the number of assets that it assigned. */
  function assignEachAsset({startIndex, endIndex}: LocationRun): number {
    let assignedCount = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const {latitude, longitude} = locations[index];
      if (latitude === null || longitude === null) {
        continue;
      }
      const cellIndex = grid.findCellIndex(latitude, longitude);
      if (cellIndex < 0 || clusterNumbers[index] > 0) {
        continue;
      }
      const cluster =
        grid.cells[cellIndex] ??
        findOrStartCluster(projectCoordinate({latitude, longitude}), index);
      clusterNumbers[index] = cluster.index + 1;
      addMembers(cluster, index, 1);
      assignedCount++;
    }
    return assignedCount;
  }

  for (let runIndex = 0; runIndex < runs.length; runIndex++) {
    const run = runs[runIndex];
    if (
      !grid.isOverlapping(run) ||
      assignedCounts[runIndex] === run.locatedCount
    ) {
      continue;
    }
    const cluster = grid.findCoveringCluster(run);
    if (cluster && assignedCounts[runIndex] === 0) {
      clusterNumbers.fill(cluster.index + 1, run.startIndex, run.endIndex);
      addMembers(cluster, run.startIndex, run.locatedCount);
      assignedCounts[runIndex] = run.locatedCount;
    } else {
      assignedCounts[runIndex] += assignEachAsset(run);
    }
  }
  return clustering;
}
