import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';

import {type AssetScope, LIBRARY_SCOPE} from '@/domain/assetScope';

export type ScopeStore = StoreApi<{
  /** The scope last opened, which users know as the current set. */
  currentScope: AssetScope;
  /** The scopes that routes refer to by `scopeId`, oldest first. */
  registrations: readonly {scopeId: string; scope: AssetScope}[];
  setCurrentScope: (scope: AssetScope) => void;
  /** Makes `scope` current and returns its `scopeId` for a route parameter. */
  registerScope: (scope: AssetScope) => string;
}>;

/** More than the navigation stack can refer to; id lists can be large. */
const MAX_REGISTRATION_COUNT = 32;

export function createScopeStore(): ScopeStore {
  let registrationCount = 0;

  return createStore((set, get) => ({
    currentScope: LIBRARY_SCOPE,
    registrations: [],
    setCurrentScope: currentScope => set({currentScope}),
    registerScope: scope => {
      const {registrations} = get();
      const registration = registrations.find(other =>
        shallow(other.scope, scope),
      ) ?? {scopeId: String(++registrationCount), scope};
      const otherRegistrations = registrations.filter(
        other => other !== registration,
      );
      set({
        currentScope: scope,
        registrations: [...otherRegistrations, registration].slice(
          -MAX_REGISTRATION_COUNT,
        ),
      });
      return registration.scopeId;
    },
  }));
}
