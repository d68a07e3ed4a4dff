import {createStore, type StoreApi} from 'zustand/vanilla';

import type {PermissionStatus} from '@/services/photoPermission';
import type {Services} from '@/services/services';

export type PermissionStore = StoreApi<{
  permissionStatus: PermissionStatus;
  requestAccess: () => Promise<void>;
  refreshStatus: () => Promise<void>;
  restoreState: () => Promise<void>;
  startSync: () => void;
}>;

export function createPermissionStore({
  photoPermission,
  appLifecycle,
  logger,
}: Pick<
  Services,
  'photoPermission' | 'appLifecycle' | 'logger'
>): PermissionStore {
  return createStore(set => {
    async function refreshStatus(): Promise<void> {
      try {
        set({permissionStatus: await photoPermission.getStatus()});
      } catch (error) {
        logger.logError('Failed to read the photo permission status', error);
      }
    }

    return {
      permissionStatus: 'undetermined',
      requestAccess: async () =>
        set({permissionStatus: await photoPermission.requestAccess()}),
      refreshStatus,
      restoreState: refreshStatus,
      startSync: () =>
        appLifecycle.subscribeToForeground(isForeground => {
          if (isForeground) {
            void refreshStatus();
          }
        }),
    };
  });
}
