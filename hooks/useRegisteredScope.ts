import {useStore} from 'zustand';

import {type AssetScope, LIBRARY_SCOPE} from '@/domain/assetScope';
import {useStores} from '@/hooks/useStores';

/** A link from outside the app has no known `scopeId` and gets the library. */
export function useRegisteredScope(scopeId: string | undefined): AssetScope {
  const {scopeStore} = useStores();
  const registration = useStore(scopeStore, state =>
    state.registrations.find(other => other.scopeId === scopeId),
  );
  return registration?.scope ?? LIBRARY_SCOPE;
}
