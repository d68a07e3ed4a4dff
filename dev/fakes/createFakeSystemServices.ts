import {noop} from 'es-toolkit/function';

import {createFakeAlbumLibrary} from '@/dev/fakes/createFakeAlbumLibrary';
import {createFakeAssetReader} from '@/dev/fakes/createFakeAssetReader';
import {createFakeAssetVerifier} from '@/dev/fakes/createFakeAssetVerifier';
import {createFakeBiometrics} from '@/dev/fakes/createFakeBiometrics';
import {createFakeFileSharing} from '@/dev/fakes/createFakeFileSharing';
import {createFakeImportDirectory} from '@/dev/fakes/createFakeImportDirectory';
import {createFakeLocationReader} from '@/dev/fakes/createFakeLocationReader';
import {createFakeMailComposer} from '@/dev/fakes/createFakeMailComposer';
import {createFakePhotoLibrary} from '@/dev/fakes/createFakePhotoLibrary';
import {createFakePhotoPermission} from '@/dev/fakes/createFakePhotoPermission';
import {createFakeSecureRandom} from '@/dev/fakes/createFakeSecureRandom';
import {createFakeSecureStorage} from '@/dev/fakes/createFakeSecureStorage';
import {createFakeSystemBars} from '@/dev/fakes/createFakeSystemBars';
import {createFakeWidgetPublisher} from '@/dev/fakes/createFakeWidgetPublisher';
import type {FakeDevice, FakeDeviceState} from '@/dev/fakes/fakeDevice';
import type {Services} from '@/services/services';

/** The fakes that need no browser, which the dev entry and Jest share. */
export function createFakeSystemServices(
  device: FakeDevice,
): Omit<Services, 'imageEditor' | 'logger' | 'MapView' | 'VideoView'> {
  const {state, wakeLockTags, backListeners} = device;

  function subscribeToValue<Key extends keyof FakeDeviceState>(
    key: Key,
    listener: (value: FakeDeviceState[Key]) => void,
  ): () => void {
    return state.subscribe((nextState, previousState) => {
      if (nextState[key] !== previousState[key]) {
        listener(nextState[key]);
      }
    });
  }

  return {
    albumLibrary: createFakeAlbumLibrary(device),
    assetReader: createFakeAssetReader(device),
    assetVerifier: createFakeAssetVerifier(device),
    biometrics: createFakeBiometrics(device),
    fileSharing: createFakeFileSharing(device),
    importDirectory: createFakeImportDirectory(device),
    locationReader: createFakeLocationReader(device),
    mailComposer: createFakeMailComposer(device),
    photoLibrary: createFakePhotoLibrary(device),
    photoPermission: createFakePhotoPermission(device),
    secureRandom: createFakeSecureRandom(),
    secureStorage: createFakeSecureStorage(device),
    systemBars: createFakeSystemBars(),
    widgetPublisher: createFakeWidgetPublisher(device),
    deviceInfo: device.info,
    keyValueStorage: device.storage,
    locationCacheStorage: device.storage,
    haptics: {playHaptic: noop},
    accessibility: {
      getFontScale: () => state.getState().fontScale,
      subscribeToFontScale: listener => subscribeToValue('fontScale', listener),
      focusView: noop,
    },
    appLifecycle: {
      subscribeToForeground: listener =>
        subscribeToValue('isForeground', listener),
      hideSplashScreen: noop,
    },
    network: {
      isOnline: async () => state.getState().isOnline,
      subscribeToState: listener => subscribeToValue('isOnline', listener),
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
