import '@/test/support/mediaLibrary/installNativeMocks';

import {requestPermissionsAsync} from 'expo-media-library';

import {createAdapters} from '@/test/support/mediaLibrary/createAdapters';
import {nativeLibrary} from '@/test/support/mediaLibrary/nativeLibrary';

describe('photoPermission', () => {
  it.each([
    ['granted', {status: 'granted', granted: true, accessPrivileges: 'all'}],
    [
      'limited',
      {status: 'granted', granted: true, accessPrivileges: 'limited'},
    ],
    ['denied', {status: 'denied', granted: false, canAskAgain: true}],
    [
      'undetermined',
      {status: 'undetermined', granted: false, canAskAgain: true},
    ],
    ['denied', {status: 'undetermined', granted: false, canAskAgain: false}],
  ])('reports %s for %j', async (expectedStatus, response) => {
    nativeLibrary.permission = response;

    expect(await createAdapters().photoPermission.getStatus()).toBe(
      expectedStatus,
    );
  });

  it('requests read access to photos and videos, without audio', async () => {
    await createAdapters().photoPermission.requestAccess();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(false, [
      'photo',
      'video',
    ]);
  });
});
