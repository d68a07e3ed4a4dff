import {useRouter} from 'expo-router';
import Crop from 'lucide-react-native/icons/crop';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';

import {DeleteAssetsButton} from '@/components/actions/DeleteAssetsButton';
import {ShareAssetsButton} from '@/components/actions/ShareAssetsButton';
import {ToolbarButton} from '@/components/common/ToolbarButton';
import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useAsyncAction} from '@/hooks/useAsyncAction';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

type PreviewActionsProps = {scope: AssetScope; asset: Asset};

export function PreviewActions({scope, asset}: PreviewActionsProps): ReactNode {
  const {haptics} = useServices();
  const {libraryStore, scopeStore} = useStores();
  const router = useRouter();
  const {openSlideshow} = useAssetNavigation();
  const assetIds = new Set([asset.id]);

  const {runAction: toggleFavorite} = useAsyncAction(() => {
    haptics.playHaptic('selection');
    return libraryStore.getState().setFavorite(asset.id, !asset.isFavorite);
  }, "Couldn't update Favorites");

  function openEditor(): void {
    const scopeId = scopeStore.getState().registerScope(scope);
    router.navigate({
      pathname: '/editor',
      params: {scopeId, assetId: asset.id},
    });
  }

  return (
    <>
      <ShareAssetsButton assetIds={assetIds} />
      {asset.mediaType !== 'video' && (
        <ToolbarButton label="Edit" icon={Crop} onPress={openEditor} />
      )}
      <ToolbarButton
        label="Slideshow"
        icon={Play}
        onPress={() => openSlideshow(scope, asset.id)}
      />
      <ToolbarButton
        label="Favorite"
        icon={Heart}
        aria-selected={asset.isFavorite}
        isIconFilled={asset.isFavorite}
        onPress={toggleFavorite}
      />
      {/* The key closes an open warning if its asset is deleted elsewhere. */}
      <DeleteAssetsButton key={asset.id} assetIds={assetIds} />
    </>
  );
}
