import {type ReactNode, useState} from 'react';

import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Sheet} from '@/components/common/Sheet';
import {useLocale} from '@/hooks/useLocale';
import {formatCount} from '@/utils/numberFormat';

type ImportButtonProps = {
  fileCount: number;
  /** The files of a picked directory are removed only after a confirmation. */
  pickedPath: string | null;
  onImport: () => void;
};

export function ImportButton({
  fileCount,
  pickedPath,
  onImport,
}: ImportButtonProps): ReactNode {
  const locale = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  if (pickedPath === null) {
    return <Button label="Import" size="large" onPress={onImport} />;
  }

  return (
    <>
      <Button
        label="Import"
        size="large"
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isOpen={isConfirming}
        title={`Import ${formatCount(fileCount, 'file', locale)}?`}
        onClose={() => setIsConfirming(false)}
      >
        <AppText color="textSecondary">
          Each file is removed from the folder {pickedPath} once it is safely in
          your library. Skipped and failed files stay where they are.
        </AppText>
        <Button label="Import and remove" size="large" onPress={onImport} />
      </Sheet>
    </>
  );
}
