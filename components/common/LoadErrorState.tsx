import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';

import {EmptyState} from '@/components/common/EmptyState';
import {useStores} from '@/hooks/useStores';

/** Shown when the `loadStatus` of the library or of an album is `error`. */
export function LoadErrorState(): ReactNode {
  const {albumStore, libraryStore} = useStores();

  function retryLoad(): void {
    if (libraryStore.getState().loadStatus === 'error') {
      void libraryStore.getState().loadAssets();
    } else {
      void albumStore.getState().refreshAlbums();
    }
  }

  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn't load your photos"
      message="The photo library didn't answer. Nothing in it has changed."
      action={{label: 'Retry', onPress: retryLoad}}
    />
  );
}
