import type {Album, AlbumAddition} from '@/domain/album';
import {type AsyncAction, useAsyncAction} from '@/hooks/useAsyncAction';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {formatCount, formatNumber} from '@/utils/numberFormat';

export function useAddToAlbum(
  assetIds: ReadonlySet<string>,
  onAdded: () => void,
): AsyncAction<[album: Album]> {
  const {albumLibrary, haptics} = useServices();
  const {albumStore, toastStore} = useStores();
  const locale = useLocale();

  function formatAddition(
    {addedCount, skippedCount}: AlbumAddition,
    title: string,
  ): string {
    if (addedCount === 0) {
      return `${formatCount(skippedCount, 'item', locale)} already in “${title}”`;
    }
    const summary = `${albumLibrary.isDirectoryBased ? 'Moved' : 'Added'} ${formatCount(addedCount, 'item', locale)} to “${title}”`;
    return skippedCount === 0
      ? summary
      : `${summary}, skipped ${formatNumber(skippedCount, locale)} already there`;
  }

  return useAsyncAction(async (album: Album) => {
    const addition = await albumStore
      .getState()
      .addAssets(album.id, Array.from(assetIds));
    if (addition) {
      haptics.playHaptic('success');
      toastStore.getState().showToast(formatAddition(addition, album.title));
      onAdded();
    }
  }, "Couldn't add to album");
}
