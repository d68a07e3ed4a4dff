import {useStore} from 'zustand';

import {useStores} from '@/hooks/useStores';

export function useHasPasscode(): boolean {
  const {passcodeStore} = useStores();
  return useStore(passcodeStore, state => state.passcodeHash !== null);
}
