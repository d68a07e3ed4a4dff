import {useIsFocused} from 'expo-router';
import {type ReactNode, useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {LoadErrorState} from '@/components/common/LoadErrorState';
import {Screen} from '@/components/common/Screen';
import {AssetGrid} from '@/components/library/AssetGrid';
import {FilterChips} from '@/components/library/FilterChips';
import {GridEmptyState} from '@/components/library/GridEmptyState';
import {GridHeader} from '@/components/library/GridHeader';
import {GridSkeleton} from '@/components/library/GridSkeleton';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';
import {SelectionBar} from '@/components/selection/SelectionBar';
import type {AssetScope} from '@/domain/assetScope';
import {useFilteredScope} from '@/hooks/library/useFilteredScope';
import {useScreenSelection} from '@/hooks/library/useScreenSelection';
import {useLocale} from '@/hooks/useLocale';
import {useScopeAssets} from '@/hooks/useScopeAssets';
import {useScopeTitle} from '@/hooks/useScopeTitle';
import {useStores} from '@/hooks/useStores';
import type {SelectionStore} from '@/store/selectionStore';
import {formatCount} from '@/utils/numberFormat';

type GridScreenProps = {
  baseScope: AssetScope;
  /** The Library tab. Any other grid has a back button and an item count. */
  isTab?: boolean;
};

/** Subscribes to the selected ids, so that a toggle does not render the screen. */
function ConnectedSelectionBar({
  selectionStore,
}: {
  selectionStore: SelectionStore;
}): ReactNode {
  const {selectedIds, endSelection} = useStore(selectionStore);
  return <SelectionBar selectedIds={selectedIds} onComplete={endSelection} />;
}

export function GridScreen({
  baseScope,
  isTab = false,
}: GridScreenProps): ReactNode {
  const {scopeStore} = useStores();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {scope, setMediaFilter} = useFilteredScope(baseScope);
  const scopeTitle = useScopeTitle(scope);
  const {assets, loadStatus} = useScopeAssets(scope);
  const selectionStore = useScreenSelection(assets);
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const hasAssets = assets.length > 0;
  const countLabel = {
    loading: 'Loading…',
    complete: formatCount(assets.length, 'item', locale),
    error: null,
  }[loadStatus];

  useEffect(() => {
    if (isFocused) {
      scopeStore.getState().setCurrentScope(scope);
    }
  }, [isFocused, scopeStore, scope]);

  return (
    <>
      <Screen>
        <GridHeader
          title={isTab ? 'Library' : scopeTitle}
          subtitle={isTab ? null : countLabel}
          hasBackButton={!isTab}
          hasAssets={hasAssets}
          hasDateChip={scope.kind === 'day'}
          selectionStore={selectionStore}
          filterChips={
            <FilterChips scope={scope} onFilterChange={setMediaFilter} />
          }
        />
        <LimitedAccessBanner />
        {hasAssets && (
          <AssetGrid
            scope={scope}
            selectionStore={selectionStore}
            bottomInset={isTab || isSelecting ? 0 : insets.bottom}
          />
        )}
        {!hasAssets && loadStatus === 'loading' && <GridSkeleton />}
        {!hasAssets && loadStatus === 'error' && <LoadErrorState />}
        {!hasAssets && loadStatus === 'complete' && (
          <GridEmptyState
            scope={scope}
            onClearFilter={() => setMediaFilter('all')}
          />
        )}
      </Screen>
      {isSelecting && <ConnectedSelectionBar selectionStore={selectionStore} />}
    </>
  );
}
