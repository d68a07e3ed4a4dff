import {useIsFocused, useNavigation} from 'expo-router';
import {useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {Asset} from '@/domain/asset';
import {useSystemBack} from '@/hooks/useSystemBack';
import {
  createSelectionStore,
  type SelectionStore,
} from '@/store/selectionStore';

/** The calling screen's selection among `assets`. It hides the tab bar. */
export function useScreenSelection(assets: readonly Asset[]): SelectionStore {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [selectionStore] = useState(createSelectionStore);
  const isSelecting = useStore(selectionStore, state => state.isSelecting);

  useSystemBack(isSelecting && isFocused, () =>
    selectionStore.getState().endSelection(),
  );

  useLayoutEffect(
    () => selectionStore.getState().retainAssets(assets),
    [selectionStore, assets],
  );

  useLayoutEffect(() => {
    if (isSelecting) {
      navigation.setOptions({tabBarStyle: {display: 'none'}});
      return () => navigation.setOptions({tabBarStyle: undefined});
    }
  }, [navigation, isSelecting]);

  return selectionStore;
}
