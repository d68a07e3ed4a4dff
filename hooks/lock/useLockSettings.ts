import {useStore} from 'zustand';

import {useStores} from '@/hooks/useStores';
import type {LockSettings} from '@/store/lock/lockSettingsStore';

export function useLockSettings(): {
  settings: LockSettings;
  updateSettings: (settings: Partial<LockSettings>) => void;
} {
  const {lockSettingsStore} = useStores();
  const {values, updateValues} = useStore(lockSettingsStore);
  return {settings: values, updateSettings: updateValues};
}
