import AsyncStorage from '@react-native-async-storage/async-storage';
import {Image} from 'expo-image';

import {createAccessibility} from '@/services/device/createAccessibility';
import {createAppLifecycle} from '@/services/device/createAppLifecycle';
import {createBiometrics} from '@/services/device/createBiometrics';
import {createDeviceInfo} from '@/services/device/createDeviceInfo';
import {createDeviceWidgetPublisher} from '@/services/device/createDeviceWidgetPublisher';
import {createFileSharing} from '@/services/device/createFileSharing';
import {createHaptics} from '@/services/device/createHaptics';
import {createImageEditor} from '@/services/device/createImageEditor';
import {createKeepAwake} from '@/services/device/createKeepAwake';
import {createMailComposer} from '@/services/device/createMailComposer';
import {createNetwork} from '@/services/device/createNetwork';
import {createSecureRandom} from '@/services/device/createSecureRandom';
import {createSecureStorage} from '@/services/device/createSecureStorage';
import {createSystemBack} from '@/services/device/createSystemBack';
import {createSystemBars} from '@/services/device/createSystemBars';
import {createVideoView} from '@/services/device/createVideoView';
import {deviceLogger} from '@/services/device/deviceLogger';
import {createAssetVerifier} from '@/services/device/import/createAssetVerifier';
import {createImportDirectory} from '@/services/device/import/createImportDirectory';
import {createLocationCacheStorage} from '@/services/device/map/createLocationCacheStorage';
import {createLocationReader} from '@/services/device/map/createLocationReader';
import {createMapboxView} from '@/services/device/map/createMapboxView';
import {createMediaLibraryServices} from '@/services/device/mediaLibrary/createMediaLibraryServices';
import {renameTemporaryFile} from '@/services/device/renameTemporaryFile';
import {deleteTemporaryDirectories} from '@/services/device/temporaryDirectory';
import type {Services} from '@/services/services';

export function createDeviceServices(): Services {
  const logger = deviceLogger;
  const appLifecycle = createAppLifecycle();
  const deviceInfo = createDeviceInfo();
  const mediaLibraryServices = createMediaLibraryServices(AsyncStorage, logger);
  const {assetReader} = mediaLibraryServices;

  deleteTemporaryDirectories(logger);
  // Android's cache keys ignore the edits that another app makes meanwhile.
  appLifecycle.subscribeToForeground(() => void Image.clearMemoryCache());

  return {
    ...mediaLibraryServices,
    accessibility: createAccessibility(),
    appLifecycle,
    assetVerifier: createAssetVerifier(),
    biometrics: createBiometrics(),
    deviceInfo,
    fileSharing: createFileSharing(),
    haptics: createHaptics(logger),
    imageEditor: createImageEditor(renameTemporaryFile),
    importDirectory: createImportDirectory(logger),
    keepAwake: createKeepAwake(logger),
    keyValueStorage: AsyncStorage,
    locationCacheStorage: createLocationCacheStorage(),
    locationReader: createLocationReader(logger),
    logger,
    mailComposer: createMailComposer(),
    network: createNetwork(),
    secureRandom: createSecureRandom(),
    secureStorage: createSecureStorage(),
    systemBack: createSystemBack(),
    systemBars: createSystemBars(),
    widgetPublisher: createDeviceWidgetPublisher({
      assetReader,
      deviceInfo,
      logger,
    }),
    MapView: createMapboxView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN, logger),
    VideoView: createVideoView(assetReader),
  };
}
