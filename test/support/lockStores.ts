import {createLockDeviceOptions, SHOP_SCOPE} from '@/test/support/lockDevice';
import {flushDeviceEvents, startStores} from '@/test/support/startStores';

/** Starts the stores and then a lock, as the Start sheet does. */
export async function startLockedStores({
  mode = 'kiosk',
  scope = SHOP_SCOPE,
  beforeStart,
  ...options
} = {}) {
  const stores = await startStores(createLockDeviceOptions(options));
  const stopObserving = stores.albumStore.getState().observeMembership('shop');
  await flushDeviceEvents();
  beforeStart?.(stores.device);
  stores.lockSessionStore.getState().startLock(mode, scope);
  stopObserving();
  return {
    ...stores,
    ...stores.lockSessionStore.getState(),
    getSession: () => stores.lockSessionStore.getState().session,
    getLockedIds: () =>
      stores.lockedAssetsStore.getState().assets.map(asset => asset.id),
  };
}
