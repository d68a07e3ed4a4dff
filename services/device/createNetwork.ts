import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

import type {Network} from '@/services/network';

function isOnlineState(state: NetworkState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export function createNetwork(): Network {
  return {
    isOnline: async () => isOnlineState(await getNetworkStateAsync()),
    subscribeToState: listener => {
      const subscription = addNetworkStateListener(state =>
        listener(isOnlineState(state)),
      );
      return () => subscription.remove();
    },
  };
}
