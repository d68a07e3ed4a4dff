import {useStore} from 'zustand';

import {useAsyncAction} from '@/hooks/useAsyncAction';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';
import type {PermissionStatus} from '@/services/photoPermission';

type PhotoAccess = {
  permissionStatus: PermissionStatus;
  requestAccess: () => void;
  manageSelection: () => void;
  openSystemSettings: () => void;
};

export function usePhotoAccess(): PhotoAccess {
  const {photoPermission} = useServices();
  const {libraryStore, permissionStore} = useStores();
  const {permissionStatus, requestAccess, refreshStatus} =
    useStore(permissionStore);

  async function manageSelection(): Promise<void> {
    await photoPermission.presentSelectionPicker();
    // Android emits no change event, and its picker can grant full access.
    await libraryStore.getState().reloadAssets();
    await refreshStatus();
  }

  return {
    permissionStatus,
    requestAccess: useAsyncAction(
      requestAccess,
      "Couldn't ask for photo access",
    ).runAction,
    manageSelection: useAsyncAction(
      manageSelection,
      "Couldn't open your selection",
    ).runAction,
    openSystemSettings: useAsyncAction(
      photoPermission.openSystemSettings,
      "Couldn't open Settings",
    ).runAction,
  };
}
