import {weakMapMemoize} from 'reselect';

import type {Asset} from '@/domain/asset';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';

/** The same array gives a double tap the same scope, and so one screen. */
const getAssetIds = weakMapMemoize((assets: readonly Asset[]) =>
  assets.map(asset => asset.id),
);

/** Returns the function that opens a grid of `assets`. */
export function useOpenAssets(): (
  title: string,
  assets: readonly Asset[],
) => void {
  const {openGrid} = useAssetNavigation();

  return (title, assets) =>
    openGrid({
      kind: 'ids',
      title,
      assetIds: getAssetIds(assets),
      mediaFilter: 'all',
    });
}
