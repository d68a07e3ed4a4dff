import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Lock from 'lucide-react-native/icons/lock';
import {type ReactNode, useState} from 'react';

import {DeleteAssetsButton} from '@/components/actions/DeleteAssetsButton';
import {ShareAssetsButton} from '@/components/actions/ShareAssetsButton';
import {AddToAlbumSheet} from '@/components/albums/AddToAlbumSheet';
import {Toolbar} from '@/components/common/Toolbar';
import {ToolbarButton} from '@/components/common/ToolbarButton';
import {StartLockSheet} from '@/components/lock/StartLockSheet';
import {DURATION_MS} from '@/constants/theme';
import {useTimeout} from '@/hooks/useTimeout';

type SelectionBarProps = {
  selectedIds: ReadonlySet<string>;
  /** An action has completed, so selection mode ends. */
  onComplete: () => void;
};

export function SelectionBar({
  selectedIds,
  onComplete,
}: SelectionBarProps): ReactNode {
  const [openSheetName, setOpenSheetName] = useState<'album' | 'kiosk' | null>(
    null,
  );
  const [hasAddedAssets, setHasAddedAssets] = useState(false);
  const isEmpty = selectedIds.size === 0;
  if (isEmpty && openSheetName !== null) {
    setOpenSheetName(null);
  }

  // `onComplete` unmounts the sheet, which absorbs a second tap while it closes.
  useTimeout(onComplete, hasAddedAssets ? DURATION_MS.medium : null);

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  function finishAddition(): void {
    closeSheet();
    setHasAddedAssets(true);
  }

  return (
    <>
      <Toolbar wrappedLayout="twoColumns">
        <ShareAssetsButton assetIds={selectedIds} />
        <ToolbarButton
          label="Add to album"
          icon={FolderPlus}
          isDisabled={isEmpty}
          onPress={() => setOpenSheetName('album')}
        />
        <ToolbarButton
          label="Start Kiosk"
          icon={Lock}
          isDisabled={isEmpty}
          onPress={() => setOpenSheetName('kiosk')}
        />
        <DeleteAssetsButton
          assetIds={selectedIds}
          color="destructive"
          onDeleted={onComplete}
        />
      </Toolbar>
      <AddToAlbumSheet
        isOpen={openSheetName === 'album'}
        assetIds={selectedIds}
        onClose={closeSheet}
        onAdded={finishAddition}
      />
      <StartLockSheet
        isOpen={openSheetName === 'kiosk'}
        mode="kiosk"
        selectedIds={selectedIds}
        onClose={closeSheet}
      />
    </>
  );
}
