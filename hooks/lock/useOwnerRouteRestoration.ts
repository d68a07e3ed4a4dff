import {type NavigationState, useNavigationContainerRef} from 'expo-router';
import {useEffect} from 'react';

import {useStores} from '@/hooks/useStores';

/**
 * `Stack.Protected` discards the owner's navigation history when a lock starts.
 * This saves it first and restores it when the lock ends.
 */
export function useOwnerRouteRestoration(): void {
  const {lockSessionStore} = useStores();
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    let ownerState: NavigationState | null = null;

    return lockSessionStore.subscribe(({session}) => {
      const isLocked = session.mode !== 'off';
      if (isLocked && !ownerState) {
        ownerState = navigation.getRootState();
      } else if (!isLocked && ownerState) {
        navigation.reset(ownerState);
        ownerState = null;
      }
    });
  }, [lockSessionStore, navigation]);
}
