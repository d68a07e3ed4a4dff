import type {ReactNode} from 'react';

import {AlbumPicker} from '@/components/albums/AlbumPicker';
import {Sheet} from '@/components/common/Sheet';
import {useAddToAlbum} from '@/hooks/albums/useAddToAlbum';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {formatCount} from '@/utils/numberFormat';

type AddToAlbumSheetProps = {
  isOpen: boolean;
  assetIds: ReadonlySet<string>;
  onClose: () => void;
  onAdded: () => void;
};

export function AddToAlbumSheet({
  isOpen,
  assetIds,
  onClose,
  onAdded,
}: AddToAlbumSheetProps): ReactNode {
  const {albumLibrary} = useServices();
  const addition = useAddToAlbum(assetIds, onAdded);
  const countLabel = formatCount(assetIds.size, 'item', useLocale());

  return (
    <Sheet
      isOpen={isOpen}
      title="Add to album"
      subtitle={
        albumLibrary.isDirectoryBased
          ? `Albums are folders here, so this moves ${countLabel}.`
          : countLabel
      }
      onClose={onClose}
    >
      <AlbumPicker
        isDisabled={addition.isPending}
        onSelect={addition.runAction}
      />
    </Sheet>
  );
}
