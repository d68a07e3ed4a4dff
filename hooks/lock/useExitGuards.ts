import {useLayoutEffect} from 'react';

import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {useSystemBack} from '@/hooks/useSystemBack';
import {blockSystemLinks} from '@/store/lock/systemLinkGuard';

/** Closes the system's exits from the lock while the caller is mounted. */
export function useExitGuards(): void {
  const {systemBars} = useServices();
  const {lockSessionStore} = useStores();

  useSystemBack(true, lockSessionStore.getState().recordTouch);
  useLayoutEffect(() => blockSystemLinks(), []);
  useLayoutEffect(() => systemBars.hideNavigationBar(), [systemBars]);
}
