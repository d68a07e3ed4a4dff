import {useIsFocused} from 'expo-router';
import {type ReactNode, useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {PreviewPlaceholder} from '@/components/preview/PreviewPlaceholder';
import {PreviewViewer} from '@/components/preview/PreviewViewer';
import {createAssetList} from '@/domain/assetList';
import {findAssetIndex} from '@/domain/assetOrder';
import type {AssetScope} from '@/domain/assetScope';
import {includeAsset} from '@/domain/preview/previewAssets';
import {
  type PreviewRequest,
  usePreviewAsset,
} from '@/hooks/preview/usePreviewAsset';
import {useGoBack} from '@/hooks/useGoBack';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';
import {hasPhotoAccess} from '@/services/photoPermission';

type PreviewScreenProps = {
  scope: AssetScope;
  request: PreviewRequest;
};

export function PreviewScreen({scope, request}: PreviewScreenProps): ReactNode {
  const {permissionStore, thumbnailLocatorStore} = useStores();
  const hasAccess = useStore(permissionStore, state =>
    hasPhotoAccess(state.permissionStatus),
  );
  const scopeAssets = useScopeAssets(scope);
  const {asset, selectAsset, hasShownAsset} = usePreviewAsset(
    scopeAssets,
    request,
  );
  // After the opaque placeholder, a fade-in would flash the screen below.
  const [hasStartedWithPlaceholder] = useState(!asset);
  const [hasTransitionedOut, setHasTransitionedOut] = useState(false);
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const isComplete = scopeAssets.loadStatus === 'complete';
  const isLastAssetDeleted = !asset && hasShownAsset && isComplete && hasAccess;
  const shouldClose = hasTransitionedOut || isLastAssetDeleted;

  // `goBack` does nothing while another screen covers Preview, nor in an effect
  // of the render that focuses it, which precedes the navigator's own update.
  useTimeout(goBack, shouldClose && isFocused ? 0 : null);

  // A later link must not open from this Preview's thumbnail.
  useEffect(
    () => thumbnailLocatorStore.getState().clearOrigin,
    [thumbnailLocatorStore],
  );

  if (isLastAssetDeleted) {
    return null;
  }
  if (!asset) {
    return (
      <PreviewPlaceholder
        loadStatus={scopeAssets.loadStatus}
        onClose={goBack}
      />
    );
  }

  const assets = includeAsset(scopeAssets.assets, asset);
  return (
    <PreviewViewer
      scope={scope}
      assets={createAssetList(assets)}
      assetIndex={findAssetIndex(assets, asset)}
      isComplete={isComplete}
      onIndexChange={assetIndex => selectAsset(assets[assetIndex] ?? asset)}
      isInitiallyOpen={hasStartedWithPlaceholder}
      onClosed={() => setHasTransitionedOut(true)}
    />
  );
}
