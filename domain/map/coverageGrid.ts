import {findFirstIndex} from '@/domain/binarySearch';
import {type Cluster, getWorldRadius} from '@/domain/map/clustering';
import type {Bounds} from '@/domain/map/locationRuns';
import {
  getWorldSize,
  projectLatitude,
  projectLongitude,
  wrapDeltaX,
} from '@/domain/map/projection';
import {getViewportRegion, type Viewport} from '@/domain/map/viewport';

/**
 * A cache that divides a viewport into cells of equal size in degrees. A cell
 * that lies entirely within a cluster's radius holds that cluster, so most
 * locations are assigned without a projection or a search.
 */
type CoverageGrid = {
  cells: readonly (Cluster | undefined)[];
  /** -1 outside the viewport. */
  findCellIndex: (latitude: number, longitude: number) => number;
  isOverlapping: (bounds: Bounds) => boolean;
  /** A cluster that is known to have all of `bounds` within its radius. */
  findCoveringCluster: (bounds: Bounds) => Cluster | undefined;
  addCluster: (cluster: Cluster) => void;
};

/** In points. Smaller cells miss less often and take longer to fill. */
const CELL_SIZE = 8;

export function createCoverageGrid(viewport: Viewport): CoverageGrid {
  const {north, south, west, longitudeSpan} = getViewportRegion(viewport);
  const radius = getWorldRadius(viewport.camera.zoom);
  const columnsPerWorld = getWorldSize(viewport.camera.zoom) / CELL_SIZE;
  const columnsPerDegree = columnsPerWorld / 360;
  const rowsPerDegree = viewport.size.height / CELL_SIZE / (north - south);
  const columnCount = Math.floor(longitudeSpan * columnsPerDegree) + 1;
  const rowCount = Math.floor((north - south) * rowsPerDegree) + 1;
  const middleColumn = (longitudeSpan / 2) * columnsPerDegree;
  const middleX = projectLongitude(west + longitudeSpan / 2);
  const rowEdges = Array.from({length: rowCount + 1}, (_value, row) =>
    projectLatitude(Math.max(-90, north - row / rowsPerDegree)),
  );
  const cells = new Array<Cluster | undefined>(rowCount * columnCount);
  const addedClusters = new Set<Cluster>();

  function findCellIndex(latitude: number, longitude: number): number {
    const eastOffset = longitude - west + (longitude < west ? 360 : 0);
    if (latitude > north || latitude < south || eastOffset > longitudeSpan) {
      return -1;
    }
    // `| 0` rounds down without the call that Math.floor is on Hermes.
    const row = ((north - latitude) * rowsPerDegree) | 0;
    return row * columnCount + ((eastOffset * columnsPerDegree) | 0);
  }

  function isOverlapping(bounds: Bounds): boolean {
    const east = west + longitudeSpan;
    return (
      bounds.south <= north &&
      bounds.north >= south &&
      ((bounds.west <= east && bounds.east >= west) ||
        bounds.west + 360 <= east)
    );
  }

  function findCoveringCluster(bounds: Bounds): Cluster | undefined {
    const northWestIndex = findCellIndex(bounds.north, bounds.west);
    const southEastIndex = findCellIndex(bounds.south, bounds.east);
    const isAcrossWestEdge = bounds.west < west && bounds.east >= west;
    if (northWestIndex < 0 || southEastIndex < 0 || isAcrossWestEdge) {
      return undefined;
    }
    const columnSpan =
      (southEastIndex % columnCount) - (northWestIndex % columnCount);
    const cluster = cells[northWestIndex];
    const hasAllCorners =
      cells[southEastIndex] === cluster &&
      cells[northWestIndex + columnSpan] === cluster &&
      cells[southEastIndex - columnSpan] === cluster;
    return hasAllCorners ? cluster : undefined;
  }

  function addCluster(cluster: Cluster): void {
    if (addedClusters.has(cluster)) {
      return;
    }
    addedClusters.add(cluster);
    const {x, y} = cluster.point;
    const column = middleColumn + wrapDeltaX(x - middleX) * columnsPerWorld;
    const startRow = findFirstIndex(rowEdges, edge => y - edge < radius);
    const endRow = findFirstIndex(rowEdges, edge => edge - y >= radius) - 1;

    for (let row = startRow; row < endRow; row++) {
      const deltaY = Math.max(y - rowEdges[row], rowEdges[row + 1] - y);
      const halfChord =
        Math.sqrt(radius * radius - deltaY * deltaY) * columnsPerWorld;
      const startColumn = Math.max(0, Math.ceil(column - halfChord));
      const endColumn = Math.min(columnCount, Math.floor(column + halfChord));
      const rowOffset = row * columnCount;
      for (let index = startColumn; index < endColumn; index++) {
        cells[rowOffset + index] = cluster;
      }
    }
  }

  return {cells, findCellIndex, isOverlapping, findCoveringCluster, addCluster};
}
