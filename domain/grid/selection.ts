import type {Asset} from '@/domain/asset';
import {clampNumber} from '@/domain/geometry';

const MAX_EDGE_HEIGHT = 80;
const MAX_SCROLL_DISTANCE_PER_MS = 1.2;

/** A copy of `selectedIds` with `assets` added or removed. */
export function changeSelection(
  selectedIds: ReadonlySet<string>,
  assets: readonly Asset[],
  isSelected: boolean,
): ReadonlySet<string> {
  const nextIds = new Set(selectedIds);
  for (const asset of assets) {
    if (isSelected) {
      nextIds.add(asset.id);
    } else {
      nextIds.delete(asset.id);
    }
  }
  return nextIds;
}

/**
 * The selection while a drag spans `originIndex` to `currentIndex`. A drag that
 * starts on a selected asset deselects.
 */
export function getDragSelection(
  initialIds: ReadonlySet<string>,
  assets: readonly Asset[],
  originIndex: number,
  currentIndex: number,
): ReadonlySet<string> {
  return changeSelection(
    initialIds,
    assets.slice(
      Math.min(originIndex, currentIndex),
      Math.max(originIndex, currentIndex) + 1,
    ),
    !initialIds.has(assets[originIndex].id),
  );
}

/**
 * The ids that are among `assets`, and those for which `isAssetLoading` is true;
 * `selectedIds` itself if that is all of them.
 */
export function pruneSelection(
  selectedIds: ReadonlySet<string>,
  assets: readonly Asset[],
  isAssetLoading: (assetId: string) => boolean,
): ReadonlySet<string> {
  if (selectedIds.size === 0) {
    return selectedIds;
  }
  const retainedIds = changeSelection(
    new Set(Array.from(selectedIds).filter(isAssetLoading)),
    assets.filter(asset => selectedIds.has(asset.id)),
    true,
  );
  return retainedIds.size === selectedIds.size ? selectedIds : retainedIds;
}

/** In points per ms: negative near the top edge and 0 away from both edges. */
export function getAutoScrollVelocity(
  y: number,
  viewportHeight: number,
): number {
  const edgeHeight = Math.min(MAX_EDGE_HEIGHT, viewportHeight / 4);
  const edgeDepth = y - clampNumber(y, edgeHeight, viewportHeight - edgeHeight);
  return (
    clampNumber(edgeDepth / edgeHeight, -1, 1) * MAX_SCROLL_DISTANCE_PER_MS
  );
}
