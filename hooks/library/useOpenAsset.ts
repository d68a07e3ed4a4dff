import {type ComponentRef, type RefObject, useRef} from 'react';
import type {View} from 'react-native';

import type {Asset} from '@/domain/asset';
import {findAssetIndex} from '@/domain/assetOrder';
import type {AssetScope} from '@/domain/assetScope';
import {clampNumber, type Point, type Rect} from '@/domain/geometry';
import {getCellFrame, scrollToAnchor} from '@/hooks/library/gridViewport';
import type {ViewportGetter} from '@/hooks/library/useGridViewport';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useStores} from '@/hooks/useStores';

type AssetOpener = {
  /** The `ref` and the `onLayout` of the view that has the list's frame. */
  containerRef: RefObject<ComponentRef<typeof View> | null>;
  measureContainer: () => void;
  openAsset: (asset: Asset) => void;
};

/** Opens Preview from a thumbnail, and lets it close to any other one. */
export function useOpenAsset(
  getViewport: ViewportGetter,
  scope: AssetScope,
): AssetOpener {
  const {libraryStore} = useStores();
  const {openPreview} = useAssetNavigation();
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const windowOriginRef = useRef<Point | null>(null);

  function measureContainer(): void {
    containerRef.current?.measureInWindow((x, y) => {
      windowOriginRef.current = {x, y};
    });
  }

  function getWindowFrame(asset: Asset): Rect | null {
    const viewport = getViewport();
    const origin = windowOriginRef.current;
    if (!viewport || !origin) {
      return null;
    }
    const frame = getCellFrame(viewport, asset);
    return {...frame, x: origin.x + frame.x, y: origin.y + frame.y};
  }

  async function locateThumbnail(assetId: string): Promise<Rect | null> {
    const viewport = getViewport();
    const asset = libraryStore.getState().collection.assetsById.get(assetId);
    if (
      !viewport ||
      !asset ||
      findAssetIndex(viewport.layout.assets, asset) === -1
    ) {
      return null;
    }
    const {y, height} = getCellFrame(viewport, asset);
    const maxY = viewport.list.getWindowSize().height - height;
    const viewportY = clampNumber(y, viewport.layout.headerHeight, maxY);
    if (Math.abs(viewportY - y) >= 1) {
      await scrollToAnchor(viewport, {asset, cellFraction: 0, viewportY});
    }
    return getWindowFrame(asset);
  }

  function openAsset(asset: Asset): void {
    openPreview(scope, asset.id, {
      originFrame: getWindowFrame(asset),
      locateThumbnail,
    });
  }

  return {containerRef, measureContainer, openAsset};
}
