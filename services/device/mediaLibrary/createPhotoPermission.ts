import {
  getPermissionsAsync,
  type MediaTypeFilter,
  type PermissionResponse,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from 'expo-media-library';
import {Linking} from 'react-native';

import type {
  PermissionStatus,
  PhotoPermission,
} from '@/services/photoPermission';

const IS_WRITE_ONLY = false;
/** Android's default includes audio, and refusing that reports no access. */
const MEDIA_TYPES: MediaTypeFilter[] = ['photo', 'video'];

function convertResponse(response: PermissionResponse): PermissionStatus {
  if (response.granted) {
    return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  }
  // Android also reports a partly denied set of permissions as undetermined.
  return response.status === 'undetermined' && response.canAskAgain
    ? 'undetermined'
    : 'denied';
}

export function createPhotoPermission(): PhotoPermission {
  return {
    getStatus: async () =>
      convertResponse(await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES)),
    requestAccess: async () =>
      convertResponse(
        await requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES),
      ),
    presentSelectionPicker: () => presentPermissionsPicker(MEDIA_TYPES),
    openSystemSettings: () => Linking.openSettings(),
  };
}
