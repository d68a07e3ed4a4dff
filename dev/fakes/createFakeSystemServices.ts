import type {CoreServices} from '@/services/services';
import {noop} from 'es-toolkit/function';

import {createFakeAlbumLibrary} from '@/dev/fakes/createFakeAlbumLibrary';
import {createFakeAssetReader} from '@/dev/fakes/createFakeAssetReader';
import {createFakePhotoLibrary} from '@/dev/fakes/createFakePhotoLibrary';
import {createFakePhotoPermission} from '@/dev/fakes/createFakePhotoPermission';
import type {FakeDevice} from '@/dev/fakes/fakeDevice';

/** The fakes that need no browser, which the dev entry and Jest share. */
export function createFakeSystemServices(
  device: FakeDevice,
): Omit<CoreServices, 'logger' | 'VideoView'> {
  const {state, wakeLockTags, backListeners} = device;

  function subscribeToFlag(
    flagName: 'isOnline' | 'isForeground',
    listener: (value: boolean) => void,
  ): () => void {
    return state.subscribe((nextState, previousState) => {
      if (nextState[flagName] !== previousState[flagName]) {
        listener(nextState[flagName]);
      }
    });
  }

  return {
    albumLibrary: createFakeAlbumLibrary(device),
    assetReader: createFakeAssetReader(device),
    photoLibrary: createFakePhotoLibrary(device),
    photoPermission: createFakePhotoPermission(device),
    deviceInfo: device.info,
    keyValueStorage: device.storage,
    haptics: {playHaptic: noop},
    appLifecycle: {
      subscribeToForeground: listener =>
        subscribeToFlag('isForeground', listener),
      hideSplashScreen: noop,
    },
    network: {
      isOnline: async () => state.getState().isOnline,
      subscribeToState: listener => subscribeToFlag('isOnline', listener),
    },
    keepAwake: {
      acquireWakeLock: tag => {
        wakeLockTags.add(tag);
        return () => {
          wakeLockTags.delete(tag);
        };
      },
    },
    systemBack: {
      interceptBack: listener => {
        backListeners.push(listener);
        return () => {
          backListeners.splice(backListeners.indexOf(listener), 1);
        };
      },
    },
  };
}
