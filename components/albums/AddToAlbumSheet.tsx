import type {ReactNode} from 'react';

import {AlbumPicker} from '@/components/albums/AlbumPicker';
import {AppText} from '@/components/common/AppText';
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
  const {isDirectoryBased} = useServices().albumLibrary;
  const addition = useAddToAlbum(assetIds, onAdded);
  const countLabel = formatCount(assetIds.size, 'item', useLocale());
  const pendingLabel = `${isDirectoryBased ? 'Moving' : 'Adding'} ${countLabel}…`;

  return (
    <Sheet
      isOpen={isOpen}
      title="Add to album"
      subtitle={addition.isPending ? pendingLabel : countLabel}
      onClose={onClose}
    >
      {isDirectoryBased && (
        <AppText variant="caption" color="textSecondary">
          Albums are folders here, so this moves files.
        </AppText>
      )}
      <AlbumPicker
        isDisabled={addition.isPending || !isOpen}
        onSelect={addition.runAction}
      />
    </Sheet>
  );
}
