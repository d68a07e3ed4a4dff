import {useIsFocused} from 'expo-router';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {type AsyncAction, useAsyncAction} from '@/hooks/useAsyncAction';
import {useStores} from '@/hooks/useStores';
import type {ImportListing} from '@/store/import/importListingStore';

/** Scans the directory whenever the owner returns to the screen or the app. */
export function useImportListing(directoryUri: string | null): {
  listing: ImportListing;
  rescan: AsyncAction;
} {
  const {deviceStore, importListingStore, toastStore} = useStores();
  const {listing, loadListing, clearListing} = useStore(importListingStore);
  const isForeground = useStore(deviceStore, state => state.isForeground);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (isVisible && directoryUri !== null) {
      void loadListing(directoryUri);
    }
  }, [directoryUri, isVisible, loadListing]);

  // A listing is never valid for another directory or after an import.
  useEffect(() => clearListing, [clearListing, directoryUri]);

  const rescan = useAsyncAction(async () => {
    if (directoryUri !== null) {
      await loadListing(directoryUri);
      toastStore.getState().showToast('Folder checked');
    }
  }, "Couldn't check the folder");

  return {listing, rescan};
}
