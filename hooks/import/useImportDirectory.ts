import {useState} from 'react';
import {useStore} from 'zustand';

import {
  type DirectoryRefusal,
  getDirectoryRefusal,
  getPickedDirectoryPath,
} from '@/domain/import/pickedDirectory';
import {useAsyncAction} from '@/hooks/useAsyncAction';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

type ImportDirectoryChoice = {
  /** Null until the owner of an Android device has picked a directory. */
  directoryUri: string | null;
  /** Null unless the directory is a picked one. */
  pickedPath: string | null;
  /** Why the directory picked last was not accepted. */
  refusal: DirectoryRefusal | null;
  pickDirectory: () => void;
};

export function useImportDirectory(): ImportDirectoryChoice {
  const {importDirectory} = useServices();
  const {importSettingsStore} = useStores();
  const {values, updateValues} = useStore(importSettingsStore);
  const {pickedDirectoryUri} = values;
  const [refusal, setRefusal] = useState<DirectoryRefusal | null>(null);

  const {runAction: pickDirectory} = useAsyncAction(async () => {
    const treeUri = await importDirectory.pickDirectory();
    const nextRefusal = treeUri === null ? null : getDirectoryRefusal(treeUri);
    setRefusal(nextRefusal);
    if (treeUri !== null && nextRefusal === null) {
      updateValues({pickedDirectoryUri: treeUri});
    }
  }, "Couldn't open the folder picker");

  return {
    directoryUri: importDirectory.sharedDirectoryUri ?? pickedDirectoryUri,
    pickedPath:
      pickedDirectoryUri && getPickedDirectoryPath(pickedDirectoryUri),
    refusal,
    pickDirectory,
  };
}
