import {range} from 'es-toolkit/math';

import {createScopeStore} from '@/store/scopeStore';

function registerDay(scopeStore, dayKey) {
  return scopeStore
    .getState()
    .registerScope({kind: 'day', dayKey, mediaFilter: 'all'});
}

describe('registerScope', () => {
  it('returns one scopeId for equal scopes', () => {
    const scopeStore = createScopeStore();

    const scopeIds = [7, 8, 7].map(dayKey => registerDay(scopeStore, dayKey));

    expect(scopeIds).toEqual(['1', '2', '1']);
  });

  it('keeps the 32 most recently registered scopes', () => {
    const scopeStore = createScopeStore();

    range(40).forEach(dayKey => registerDay(scopeStore, dayKey));

    expect(
      scopeStore.getState().registrations.map(({scope}) => scope.dayKey),
    ).toEqual(range(8, 40));
  });
});
