import {useIsFocused} from 'expo-router';
import {createContext, useState} from 'react';
import {useStore} from 'zustand';

import type {Asset} from '@/domain/asset';
import {createMapSource, type MapSource} from '@/domain/map/mapSource';
import {useStores} from '@/hooks/useStores';

const NO_ASSETS: readonly Asset[] = [];

/** The result of `useMapSource`. React would diff its arrays if it were a prop. */
export const MapSourceContext = createContext(createMapSource(NO_ASSETS, null));

/**
 * The whole library, and no asset until it is listed. A hidden map keeps its
 * source and does not recluster.
 */
export function useMapSource(): MapSource {
  const {libraryStore, locationIndexStore} = useStores();
  const isFocused = useIsFocused();
  const assets = useStore(libraryStore, state =>
    state.loadStatus === 'complete' ? state.collection.assets : NO_ASSETS,
  );
  const locationIndex = useStore(
    locationIndexStore,
    state => state.locationIndex,
  );
  const [source, setSource] = useState(() =>
    createMapSource(assets, locationIndex),
  );

  if (
    isFocused &&
    (source.assets !== assets || source.locationIndex !== locationIndex)
  ) {
    setSource(createMapSource(assets, locationIndex));
  }
  return source;
}
