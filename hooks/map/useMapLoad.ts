import {useState} from 'react';
import {useStore} from 'zustand';

import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';

type LoadResult = 'loading' | 'ready' | 'timedOut';

export type MapStatus = LoadResult | 'offline' | 'unconfigured';

export type MapLoad = {
  mapStatus: MapStatus;
  /** The React key of the `MapView`: a retry mounts a new one. */
  attemptNumber: number;
  completeLoad: () => void;
  /** Rejects if the device is still offline. */
  retryLoad: () => Promise<void>;
};

const LOAD_TIMEOUT_MS = 10_000;

/** Mapbox's error event is unreliable, so failure means offline or a timeout. */
export function useMapLoad(): MapLoad {
  const {MapView} = useServices();
  const {deviceStore} = useStores();
  const isOnline = useStore(deviceStore, state => state.isOnline);
  const [loadResult, setLoadResult] = useState<LoadResult>('loading');
  const [attemptNumber, setAttemptNumber] = useState(1);
  if (!isOnline && loadResult !== 'loading') {
    setLoadResult('loading');
  }
  const configuredStatus = isOnline ? loadResult : 'offline';
  const mapStatus = MapView ? configuredStatus : 'unconfigured';

  useTimeout(
    () => setLoadResult('timedOut'),
    mapStatus === 'loading' ? LOAD_TIMEOUT_MS : null,
  );

  return {
    mapStatus,
    attemptNumber,
    completeLoad: () => setLoadResult('ready'),
    retryLoad: async () => {
      setLoadResult('loading');
      setAttemptNumber(attemptNumber + 1);
      await deviceStore.getState().refreshNetworkState();
      if (!deviceStore.getState().isOnline) {
        throw new Error('Failed to reload the map, isOnline=false');
      }
    },
  };
}
