import {useStore} from 'zustand';

import {useStores} from '@/hooks/useStores';

export function useIsLocked(): boolean {
  const {lockSessionStore} = useStores();
  return useStore(lockSessionStore, state => state.session.mode !== 'off');
}
