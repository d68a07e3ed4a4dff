import {type AsyncAction, useAsyncAction} from '@/hooks/useAsyncAction';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {formatCount} from '@/utils/numberFormat';

/** `onDeleted` is called only if every asset was deleted. */
export function useDeleteAssets(
  onDeleted?: () => void,
): AsyncAction<[assetIds: readonly string[]]> {
  const {photoLibrary} = useServices();
  const {libraryStore, toastStore} = useStores();
  const locale = useLocale();

  return useAsyncAction(async (assetIds: readonly string[]) => {
    const deletedIds = await libraryStore.getState().deleteAssets(assetIds);
    if (deletedIds.length > 0) {
      const countLabel = formatCount(deletedIds.length, 'item', locale);
      toastStore
        .getState()
        .showToast(
          photoLibrary.isDeletionPermanent
            ? `${countLabel} permanently deleted`
            : `${countLabel} moved to Recently Deleted`,
        );
    }
    if (deletedIds.length === assetIds.length) {
      onDeleted?.();
    }
  }, "Couldn't delete");
}
