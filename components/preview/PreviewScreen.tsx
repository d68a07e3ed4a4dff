import {useIsFocused} from 'expo-router';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';

import {PreviewPlaceholder} from '@/components/preview/PreviewPlaceholder';
import {PreviewViewer} from '@/components/preview/PreviewViewer';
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
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const closePreview = useEffectEvent(goBack);
  const isComplete = scopeAssets.loadStatus === 'complete';
  const isLastAssetDeleted = !asset && hasShownAsset && isComplete && hasAccess;

  useEffect(() => {
    if (isLastAssetDeleted && isFocused) {
      closePreview();
    }
  }, [isLastAssetDeleted, isFocused]);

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
      assets={assets}
      assetIndex={findAssetIndex(assets, asset)}
      isComplete={isComplete}
      onIndexChange={assetIndex => selectAsset(assets[assetIndex] ?? asset)}
      isInitiallyOpen={hasStartedWithPlaceholder}
      onClosed={goBack}
    />
  );
}
