import type {Asset} from '@/domain/asset';
import {type AssetList, getAssetAt} from '@/domain/assetList';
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
 * The current page and its neighbors. `displayedAsset` is the last current asset
 * that had an image. After a jump it stays behind the current page, so that the
 * screen is never blank, and no neighbor is mounted.
 */
export function getMountedPages(
  assets: AssetList,
  assetIndex: number,
  displayedAsset: Asset | null,
): Page[] {
  const currentPage = {
    asset: getAssetAt(assets, assetIndex),
    pageIndex: assetIndex,
  };
  if (!displayedAsset) {
    return [currentPage];
  }
  const adjacentPages = [assetIndex - 1, assetIndex, assetIndex + 1]
    .filter(pageIndex => pageIndex >= 0 && pageIndex < assets.length)
    .map(pageIndex => ({asset: getAssetAt(assets, pageIndex), pageIndex}));
  return adjacentPages.some(page => page.asset.id === displayedAsset.id)
    ? adjacentPages
    : [{asset: displayedAsset, pageIndex: assetIndex}, currentPage];
}
