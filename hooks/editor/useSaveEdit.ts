import {useNavigation, useRouter} from 'expo-router';

import type {Asset} from '@/domain/asset';
import {
  type AssetScope,
  getScopeAssets,
  LIBRARY_SCOPE,
} from '@/domain/assetScope';
import type {ImageEdit} from '@/domain/editor/imageEdit';
import {type AsyncAction, useAsyncAction} from '@/hooks/useAsyncAction';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

/** Saves an edit of `asset` as a new asset and returns to Preview on that. */
export function useSaveEdit(
  asset: Asset,
  scope: AssetScope,
): AsyncAction<[edit: ImageEdit]> {
  const router = useRouter();
  const navigation = useNavigation();
  const {haptics, imageEditor} = useServices();
  const {libraryStore, scopeStore, toastStore} = useStores();

  function openCopy(copyId: string): void {
    const {collection} = libraryStore.getState();
    // A new asset is in no album, so the members of an album do not matter.
    const isInScope = getScopeAssets(collection, scope, []).some(
      other => other.id === copyId,
    );
    const scopeId = scopeStore
      .getState()
      .registerScope(isInScope ? scope : LIBRARY_SCOPE);
    router.dismissTo({
      pathname: '/preview',
      params: {scopeId, assetId: copyId},
    });
  }

  return useAsyncAction(async (edit: ImageEdit) => {
    const fileUri = await imageEditor.renderEdit(asset, edit);
    const copyId = await libraryStore.getState().createAsset(fileUri);
    haptics.playHaptic('success');
    toastStore.getState().showToast('Saved as a new photo');
    // A link may have opened another screen during the save.
    if (navigation.isFocused()) {
      openCopy(copyId);
    }
  }, "Couldn't save edit");
}
