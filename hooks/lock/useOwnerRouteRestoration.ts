import {
  type NavigationState,
  useNavigationContainerRef,
  useRouter,
} from 'expo-router';
import {useEffect} from 'react';

import {useStores} from '@/hooks/useStores';

/**
 * `Stack.Protected` discards the owner's navigation history when a lock starts.
 * This saves it first and restores it when the lock ends.
 */
export function useOwnerRouteRestoration(): void {
  const {lockSessionStore} = useStores();
  const navigation = useNavigationContainerRef();
  const router = useRouter();

  useEffect(() => {
    let ownerState: NavigationState | null = null;

    return lockSessionStore.subscribe(({session}, previousState) => {
      if (session.mode === previousState.session.mode) {
        return;
      }
      if (session.mode !== 'off') {
        ownerState = navigation.getRootState();
      } else if (ownerState) {
        navigation.reset(ownerState);
      } else {
        // The lock started before Android recreated the activity.
        router.replace('/settings');
      }
    });
  }, [lockSessionStore, navigation, router]);
}
