import {weakMapMemoize} from 'reselect';

import {type AssetScope, LIBRARY_SCOPE} from '@/domain/assetScope';
import type {LockMode} from '@/domain/lock/lockSession';

/** The setting that both Start buttons share. */
export type LockSource =
  | {kind: 'unset' | 'library' | 'currentScope'}
  | {kind: 'album'; albumId: string};

export function resolveLockScope(
  source: LockSource,
  mode: LockMode,
  currentScope: AssetScope,
): AssetScope {
  switch (source.kind) {
    case 'unset':
      return mode === 'kiosk' ? currentScope : LIBRARY_SCOPE;
    case 'library':
      return LIBRARY_SCOPE;
    case 'currentScope':
      return currentScope;
    case 'album':
      return {kind: 'album', albumId: source.albumId, mediaFilter: 'all'};
  }
}

/** Memoized, so that all readers of a selection share one sorted asset array. */
export const getSelectionScope: (
  selectedIds: ReadonlySet<string>,
) => AssetScope = weakMapMemoize(
  (selectedIds: ReadonlySet<string>): AssetScope => ({
    kind: 'ids',
    title: 'Your selection',
    assetIds: Array.from(selectedIds),
    mediaFilter: 'all',
  }),
);

export function isWholeLibrary(scope: AssetScope): boolean {
  return scope.kind === 'library' && scope.mediaFilter === 'all';
}
