import {useEffect} from 'react';
import {useStore} from 'zustand';

import type {Asset} from '@/domain/asset';
import type {Coordinate} from '@/domain/coordinate';
import {useStores} from '@/hooks/useStores';

/** Null without a location, and on Android until the file has been read. */
export function useAssetCoordinate(asset: Asset): Coordinate | null {
  const {locationIndexStore} = useStores();
  const {latitude, longitude} = useStore(
    locationIndexStore,
    state => state.locationIndex?.findLocation(asset) ?? asset,
  );

  useEffect(() => {
    void locationIndexStore.getState().indexAsset(asset);
  }, [locationIndexStore, asset]);

  return latitude === null || longitude === null ? null : {latitude, longitude};
}
