import {useNavigation} from 'expo-router';
import {useEffect, useState} from 'react';

import type {Asset} from '@/domain/asset';
import {findReplacementAsset} from '@/domain/preview/previewAssets';
import {useAsset} from '@/hooks/useAsset';
import type {ScopeAssets} from '@/hooks/useScopeAssets';

/** The route parameters that name the asset to start on. */
export type PreviewRequest = {
  assetId: string | undefined;
  /**
   * Set once Preview has left `assetId`. A navigation replaces all parameters,
   * so it is detected even if it names the same asset again.
   */
  hasPaged: boolean;
};

type PreviewAsset = {
  /** Undefined while loading, and if there is nothing to show. */
  asset: Asset | undefined;
  selectAsset: (asset: Asset) => void;
  hasShownAsset: boolean;
};

type PreviewNavigation = {setParams: (params: {hasPaged: string}) => void};

/**
 * The shown asset is local state, because a scrub changes it too often for the
 * navigation state. A deleted asset is replaced by its neighbor in the scope.
 */
export function usePreviewAsset(
  {assets, loadStatus}: ScopeAssets,
  {assetId, hasPaged}: PreviewRequest,
): PreviewAsset {
  const navigation = useNavigation<PreviewNavigation>();
  const [selectedAsset, setSelectedAsset] = useState<Asset>();
  const libraryAsset = useAsset(selectedAsset?.id ?? assetId);
  const isDeleted = selectedAsset && !libraryAsset && loadStatus === 'complete';
  const asset = isDeleted
    ? findReplacementAsset(assets, selectedAsset)
    : libraryAsset;

  const requestedId = hasPaged ? undefined : assetId;
  const [previousRequestedId, setPreviousRequestedId] = useState(requestedId);
  if (requestedId !== previousRequestedId) {
    setPreviousRequestedId(requestedId);
    setSelectedAsset(hasPaged ? selectedAsset : undefined);
  } else if (asset && asset !== selectedAsset) {
    setSelectedAsset(asset);
  }

  const shouldSetHasPaged =
    !hasPaged && asset !== undefined && asset.id !== assetId;
  useEffect(() => {
    if (shouldSetHasPaged) {
      navigation.setParams({hasPaged: 'true'});
    }
  }, [shouldSetHasPaged, navigation]);

  return {
    asset,
    selectAsset: setSelectedAsset,
    hasShownAsset: selectedAsset !== undefined,
  };
}
