import type {Asset} from '@/domain/asset';
import type {Coordinate} from '@/domain/coordinate';
import type {Point} from '@/domain/geometry';
import {clusterAssets} from '@/domain/map/clusterAssets';
import {
  type Cluster,
  type Clustering,
  findAssetCluster,
} from '@/domain/map/clustering';
import type {MapSource} from '@/domain/map/mapSource';
import {getScreenOffset, unprojectPoint} from '@/domain/map/projection';
import {
  expandViewport,
  filterByViewport,
  type Viewport,
} from '@/domain/map/viewport';

export type Pin = {
  /** The id of the asset at `coordinate`, so a pin that stays keeps its view. */
  key: string;
  coordinate: Coordinate;
  newestAsset: Asset;
  cluster: Cluster;
  /** It has merged into another pin and remains only for that animation. */
  isMerged: boolean;
  /** The offset in points of the pin that it split from or merged into. */
  parentOffset: Point;
};

export type PinLayout = {
  viewport: Viewport;
  clustering: Clustering;
  pins: readonly Pin[];
  /** The pins of the previous layout that a change of zoom has merged. */
  mergedPins: readonly Pin[];
  /** The sum of the counts of `pins`. */
  assetCount: number;
};

/** In points. A pin whose center is this far outside is still partly visible. */
const VISIBLE_MARGIN = 12;
/** In points. After a jump over many zoom levels a parent is far off screen. */
const MAX_PARENT_DISTANCE = 240;
const NO_OFFSET: Point = {x: 0, y: 0};

/** The offset of the cluster that holds the anchor in `otherClustering`. */
function getParentOffset(
  cluster: Cluster,
  otherClustering: Clustering,
  zoom: number,
): Point {
  const parent = findAssetCluster(otherClustering, cluster.anchorAssetIndex);
  if (!parent) {
    return NO_OFFSET;
  }
  const {x, y} = getScreenOffset(cluster.point, parent.point, zoom);
  const scale = Math.min(1, MAX_PARENT_DISTANCE / Math.hypot(x, y));
  return {x: x * scale, y: y * scale};
}

export function buildPinLayout(
  source: MapSource,
  viewport: Viewport,
  previousLayout: PinLayout | null,
): PinLayout {
  // Asset indices of different sources are unrelated.
  const previous =
    previousLayout?.clustering.source === source ? previousLayout : null;
  const pinViewport = expandViewport(viewport, VISIBLE_MARGIN);
  const clustering = clusterAssets(
    source,
    pinViewport,
    previous?.clustering ?? null,
  );
  const {zoom} = clustering;

  const pins = filterByViewport(clustering.clusters, pinViewport).map(
    (cluster): Pin => ({
      key: source.assets[cluster.anchorAssetIndex].id,
      coordinate: unprojectPoint(cluster.point),
      newestAsset: source.assets[cluster.newestAssetIndex],
      cluster,
      isMerged: false,
      parentOffset: previous
        ? getParentOffset(cluster, previous.clustering, zoom)
        : NO_OFFSET,
    }),
  );

  const pinKeys = new Set(pins.map(pin => pin.key));
  const hasZoomed = previous !== null && previous.clustering.zoom !== zoom;
  const mergedPins = (hasZoomed ? previous.pins : [])
    .filter(pin => !pinKeys.has(pin.key))
    .map(pin => ({
      ...pin,
      isMerged: true,
      parentOffset: getParentOffset(pin.cluster, clustering, zoom),
    }));

  return {
    viewport,
    clustering,
    pins,
    mergedPins,
    assetCount: pins.reduce((sum, pin) => sum + pin.cluster.assetCount, 0),
  };
}
