import {useState} from 'react';
import {useStore} from 'zustand';
import {shallow} from 'zustand/vanilla/shallow';

import type {AssetScope} from '@/domain/assetScope';
import type {MediaFilter} from '@/domain/mediaFilter';
import {useStores} from '@/hooks/useStores';

/**
 * `baseScope` under the filter that the chips choose. The library and Latest
 * share the stored filter; any other scope has a local one.
 */
export function useFilteredScope(baseScope: AssetScope): {
  scope: AssetScope;
  setMediaFilter: (mediaFilter: MediaFilter) => void;
} {
  const {viewPrefsStore} = useStores();
  const isFilterStored =
    baseScope.kind === 'library' || baseScope.kind === 'latest';
  const storedFilter = useStore(
    viewPrefsStore,
    state => state.values.mediaFilter,
  );
  const [localFilter, setLocalFilter] = useState<MediaFilter>('all');
  const [previousScope, setPreviousScope] = useState(baseScope);
  if (!shallow(previousScope, baseScope)) {
    setPreviousScope(baseScope);
    setLocalFilter('all');
  }

  function setStoredFilter(mediaFilter: MediaFilter): void {
    viewPrefsStore.getState().updateValues({mediaFilter});
  }

  return {
    scope: {
      ...baseScope,
      mediaFilter: isFilterStored ? storedFilter : localFilter,
    },
    setMediaFilter: isFilterStored ? setStoredFilter : setLocalFilter,
  };
}
