import type {Asset} from '@/domain/asset';
import type {Point} from '@/domain/geometry';
import {
  getMaxOffset,
  isZoomedIn,
  type Zoom,
  type ZoomLayout,
} from '@/domain/preview/zoom';

export type DragMode = 'page' | 'pan' | 'pinch' | 'vertical';

export type Page = {asset: Asset; pageIndex: number};

const EDGE_TOLERANCE = 1;
const SWIPE_DISTANCE = 110;
const SWIPE_VELOCITY_PER_SECOND = 350;

/**
 * What a one-finger drag does, given its first `movement`. Zoomed content pans,
 * unless the drag starts at its edge and leads away from it.
 */
export function getDragMode(
  movement: Point,
  zoom: Zoom,
  layout: ZoomLayout,
): DragMode {
  'worklet';
  const isHorizontal = Math.abs(movement.x) >= Math.abs(movement.y);
  if (!isZoomedIn(zoom)) {
    return isHorizontal ? 'page' : 'vertical';
  }
  const remainingDistance =
    getMaxOffset(zoom.scale, layout).x - Math.sign(movement.x) * zoom.x;
  return isHorizontal && remainingDistance < EDGE_TOLERANCE ? 'page' : 'pan';
}

/**
 * The sign of a completed swipe along one axis; 0 if the drag was too short or
 * was flicked back.
 */
export function getSwipeSign(translation: number, velocity: number): number {
  'worklet';
  const isComplete =
    Math.abs(velocity) >= SWIPE_VELOCITY_PER_SECOND
      ? velocity * translation > 0
      : Math.abs(translation) >= SWIPE_DISTANCE;
  return isComplete ? Math.sign(translation) : 0;
}

/**
 * The current page and its neighbors. `displayedAsset` is the last current asset
 * that had an image. After a jump it stays behind the current page, so that the
 * screen is never blank, and no neighbor is mounted.
 */
export function getMountedPages(
  assets: readonly Asset[],
  assetIndex: number,
  displayedAsset: Asset | null,
): Page[] {
  const currentPage = {asset: assets[assetIndex], pageIndex: assetIndex};
  if (!displayedAsset) {
    return [currentPage];
  }
  const adjacentPages = [assetIndex - 1, assetIndex, assetIndex + 1]
    .filter(pageIndex => pageIndex >= 0 && pageIndex < assets.length)
    .map(pageIndex => ({asset: assets[pageIndex], pageIndex}));
  return adjacentPages.some(page => page.asset.id === displayedAsset.id)
    ? adjacentPages
    : [{asset: displayedAsset, pageIndex: assetIndex}, currentPage];
}
