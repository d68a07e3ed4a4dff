import type {Services} from '@/services/services';
import type {CoreStores} from '@/store/createStores';
import {
  type BiometricsStore,
  createBiometricsStore,
} from '@/store/lock/biometricsStore';
import {
  createLockedAssetsStore,
  type LockedAssetsStore,
} from '@/store/lock/lockedAssetsStore';
import {
  createLockSessionStore,
  type LockSessionStore,
} from '@/store/lock/lockSessionStore';
import {
  createLockSettingsStore,
  type LockSettingsStore,
} from '@/store/lock/lockSettingsStore';
import {
  createPasscodeStore,
  type PasscodeStore,
} from '@/store/lock/passcodeStore';

export type LockStores = {
  biometricsStore: BiometricsStore;
  lockedAssetsStore: LockedAssetsStore;
  lockSessionStore: LockSessionStore;
  lockSettingsStore: LockSettingsStore;
  passcodeStore: PasscodeStore;
};

export function createLockStores(
  services: Services,
  {albumStore, libraryStore, toastStore}: CoreStores,
): LockStores {
  const stores = {
    biometricsStore: createBiometricsStore(services),
    lockedAssetsStore: createLockedAssetsStore(libraryStore, albumStore),
    lockSettingsStore: createLockSettingsStore(services, toastStore),
    passcodeStore: createPasscodeStore(services),
  };
  return {...stores, lockSessionStore: createLockSessionStore(stores)};
}
