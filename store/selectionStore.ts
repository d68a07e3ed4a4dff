import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Asset} from '@/domain/asset';
import {changeSelection} from '@/domain/grid/selection';

export type SelectionStore = StoreApi<{
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  startSelection: () => void;
  endSelection: () => void;
  setSelectedIds: (selectedIds: ReadonlySet<string>) => void;
  setAssetsSelected: (assets: readonly Asset[], isSelected: boolean) => void;
}>;

/** Each grid screen creates its own, so a selection ends with its screen. */
export function createSelectionStore(): SelectionStore {
  return createStore((set, get) => ({
    isSelecting: false,
    selectedIds: new Set(),
    startSelection: () => set({isSelecting: true}),
    endSelection: () => set({isSelecting: false, selectedIds: new Set()}),
    setSelectedIds: selectedIds => set({selectedIds}),
    setAssetsSelected: (assets, isSelected) =>
      set({
        selectedIds: changeSelection(get().selectedIds, assets, isSelected),
      }),
  }));
}
