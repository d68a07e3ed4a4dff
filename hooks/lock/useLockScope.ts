import {useStore} from 'zustand';

import type {AssetScope} from '@/domain/assetScope';
import type {LockMode} from '@/domain/lock/lockSession';
import {getSelectionScope, resolveLockScope} from '@/domain/lock/lockSource';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useStores} from '@/hooks/useStores';

/** The scope that `mode` would show now. `selectedIds` replaces the setting. */
export function useLockScope(
  mode: LockMode,
  selectedIds?: ReadonlySet<string>,
): AssetScope {
  const {scopeStore} = useStores();
  const {settings} = useLockSettings();
  const currentScope = useStore(scopeStore, state => state.currentScope);

  return selectedIds
    ? getSelectionScope(selectedIds)
    : resolveLockScope(settings.source, mode, currentScope);
}
