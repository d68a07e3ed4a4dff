import {useIsFocused} from 'expo-router';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useStores} from '@/hooks/useStores';
import type {ImportListingState} from '@/store/import/importListingStore';

/** Scans the directory whenever the owner returns to the screen or the app. */
export function useImportListing(
  directoryUri: string | null,
): Pick<ImportListingState, 'listing' | 'reloadListing'> {
  const {deviceStore, importListingStore} = useStores();
  const {listing, loadListing, reloadListing, clearListing} =
    useStore(importListingStore);
  const isForeground = useStore(deviceStore, state => state.isForeground);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (isVisible && directoryUri !== null) {
      void loadListing(directoryUri);
    }
  }, [directoryUri, isVisible, loadListing]);

  // A listing is never valid for another directory or after an import.
  useEffect(() => clearListing, [clearListing, directoryUri]);

  return {listing, reloadListing};
}
