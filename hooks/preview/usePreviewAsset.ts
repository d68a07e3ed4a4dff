import {useState} from 'react';

import type {Asset} from '@/domain/asset';
import {findReplacementAsset} from '@/domain/preview/previewAssets';
import {useAsset} from '@/hooks/useAsset';
import type {ScopeAssets} from '@/hooks/useScopeAssets';

type PreviewAsset = {
  /** Undefined while loading, and if there is nothing to show. */
  asset: Asset | undefined;
  selectAsset: (asset: Asset) => void;
  /** Whether an asset was shown since `requestKey` last changed. */
  hasShownAsset: boolean;
};

/**
 * Starts on `requestedAssetId` whenever `requestKey` changes, then follows
 * `selectAsset`. A deleted asset gives way to its neighbor in the scope.
 */
export function usePreviewAsset(
  {assets, loadStatus}: ScopeAssets,
  requestedAssetId: string | undefined,
  requestKey: unknown,
): PreviewAsset {
  const [selection, setSelection] = useState<{
    asset: Asset;
    requestKey: unknown;
  }>();
  const selectedAsset =
    selection?.requestKey === requestKey ? selection?.asset : undefined;
  const libraryAsset = useAsset(selectedAsset?.id ?? requestedAssetId);
  const isDeleted = selectedAsset && !libraryAsset && loadStatus === 'complete';
  const asset = isDeleted
    ? findReplacementAsset(assets, selectedAsset)
    : libraryAsset;

  if (asset && asset !== selectedAsset) {
    setSelection({asset, requestKey});
  }

  return {
    asset,
    selectAsset: nextAsset => setSelection({asset: nextAsset, requestKey}),
    hasShownAsset: selectedAsset !== undefined,
  };
}
