import {useIsFocused, useNavigation} from 'expo-router';
import {useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {Asset} from '@/domain/asset';
import {pruneSelection} from '@/domain/grid/selection';
import {useStores} from '@/hooks/useStores';
import {useSystemBack} from '@/hooks/useSystemBack';
import {
  createSelectionStore,
  type SelectionStore,
} from '@/store/selectionStore';

/** The calling screen's selection among `assets`. It hides the tab bar. */
export function useScreenSelection(assets: readonly Asset[]): SelectionStore {
  const {libraryStore} = useStores();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [selectionStore] = useState(createSelectionStore);
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const isLibraryLoading = useStore(
    libraryStore,
    state => state.loadStatus === 'loading',
  );

  useSystemBack(isSelecting && isFocused, () =>
    selectionStore.getState().endSelection(),
  );

  useLayoutEffect(() => {
    const {selectedIds, setSelectedIds} = selectionStore.getState();
    const {assetsById} = libraryStore.getState().collection;
    // A change of photo access empties the library and loads it again.
    setSelectedIds(
      pruneSelection(
        selectedIds,
        assets,
        assetId => isLibraryLoading && !assetsById.has(assetId),
      ),
    );
  }, [selectionStore, libraryStore, assets, isLibraryLoading]);

  useLayoutEffect(() => {
    if (isSelecting) {
      navigation.setOptions({tabBarStyle: {display: 'none'}});
      return () => navigation.setOptions({tabBarStyle: undefined});
    }
  }, [navigation, isSelecting]);

  return selectionStore;
}
