import {useStore} from 'zustand';

import {useAsyncAction} from '@/hooks/useAsyncAction';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useStores} from '@/hooks/useStores';

type IndexFailure = {
  title: string;
  message: string;
  action: {label: string; onPress: () => void};
};

const READ_ERROR_TITLE = "Couldn't read locations";

/** Why Android's location index is incomplete, and the next step; else null. */
export function useIndexFailure(): IndexFailure | null {
  const {locationIndexStore} = useStores();
  const {openSystemSettings} = usePhotoAccess();
  const indexStatus = useStore(locationIndexStore, state => state.indexStatus);
  const {runAction: retryIndexing} = useAsyncAction(
    locationIndexStore.getState().updateIndex,
    READ_ERROR_TITLE,
  );

  if (indexStatus === 'denied') {
    return {
      title: 'Photo locations are hidden',
      message:
        'Allow access to all photos so that Vitrine can see where they were taken.',
      action: {label: 'Open Settings', onPress: openSystemSettings},
    };
  }
  if (indexStatus === 'error') {
    return {
      title: READ_ERROR_TITLE,
      message: "The photo library didn't say where your photos were taken.",
      action: {label: 'Retry', onPress: retryIndexing},
    };
  }
  return null;
}
