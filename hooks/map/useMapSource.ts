import {useIsFocused} from 'expo-router';
import {useState} from 'react';
import {useStore} from 'zustand';

import {createMapSource, type MapSource} from '@/domain/map/mapSource';
import {useStores} from '@/hooks/useStores';

/** The whole library. A hidden map keeps its source and does not recluster. */
export function useMapSource(): MapSource {
  const {libraryStore, locationIndexStore} = useStores();
  const isFocused = useIsFocused();
  const assets = useStore(libraryStore, state => state.collection.assets);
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
