import Trash from 'lucide-react-native/icons/trash';
import {type ReactNode, useState} from 'react';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Sheet} from '@/components/common/Sheet';
import {ToolbarButton} from '@/components/common/ToolbarButton';
import type {ColorName} from '@/constants/theme';
import {useDeleteAssets} from '@/hooks/useDeleteAssets';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {formatCount} from '@/utils/numberFormat';

type DeleteAssetsButtonProps = {
  assetIds: ReadonlySet<string>;
  color?: ColorName;
  onDeleted?: () => void;
};

export function DeleteAssetsButton({
  assetIds,
  color,
  onDeleted,
}: DeleteAssetsButtonProps): ReactNode {
  const {photoLibrary} = useServices();
  const locale = useLocale();
  const deletion = useDeleteAssets(onDeleted);
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const isEmpty = assetIds.size === 0;
  if (isEmpty && isWarningOpen) {
    setIsWarningOpen(false);
  }

  function deleteAssets(): void {
    setIsWarningOpen(false);
    deletion.runAction(Array.from(assetIds));
  }

  return (
    <>
      <ToolbarButton
        label="Delete"
        icon={Trash}
        color={color}
        isDisabled={isEmpty}
        onPress={
          photoLibrary.isDeletionPermanent
            ? () => setIsWarningOpen(true)
            : deleteAssets
        }
      />
      <Sheet
        isOpen={isWarningOpen}
        title={`Delete ${formatCount(assetIds.size, 'item', locale)}?`}
        onClose={() => setIsWarningOpen(false)}
      >
        <AppText color="textSecondary">
          Deleting is permanent on this device. Nothing goes to the trash, so it
          can't be undone.
        </AppText>
        <Button
          label="Delete permanently"
          variant="destructive"
          size="large"
          onPress={deleteAssets}
        />
      </Sheet>
    </>
  );
}
