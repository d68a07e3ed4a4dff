import AsyncStorage from '@react-native-async-storage/async-storage';
import {Image} from 'expo-image';

import {createAppLifecycle} from '@/services/device/createAppLifecycle';
import {createDeviceInfo} from '@/services/device/createDeviceInfo';
import {createHaptics} from '@/services/device/createHaptics';
import {createKeepAwake} from '@/services/device/createKeepAwake';
import {createNetwork} from '@/services/device/createNetwork';
import {createSystemBack} from '@/services/device/createSystemBack';
import {createVideoView} from '@/services/device/createVideoView';
import {deviceLogger} from '@/services/device/deviceLogger';
import {createDeviceEditorServices} from '@/services/device/features/editor';
import {createDeviceImportServices} from '@/services/device/features/import';
import {createDeviceLockServices} from '@/services/device/features/lock';
import {createDeviceMapServices} from '@/services/device/features/map';
import {createDeviceOrganizeServices} from '@/services/device/features/organize';
import {createDevicePreviewServices} from '@/services/device/features/preview';
import {createDeviceWidgetServices} from '@/services/device/features/widget';
import {createMediaLibraryServices} from '@/services/device/mediaLibrary/createMediaLibraryServices';
import {deleteTemporaryDirectories} from '@/services/device/temporaryDirectory';
import type {CoreServices, Services} from '@/services/services';

export function createDeviceServices(): Services {
  deleteTemporaryDirectories(deviceLogger);
  const mediaLibraryServices = createMediaLibraryServices(
    AsyncStorage,
    deviceLogger,
  );
  const core: CoreServices = {
    ...mediaLibraryServices,
    appLifecycle: createAppLifecycle(),
    deviceInfo: createDeviceInfo(),
    haptics: createHaptics(deviceLogger),
    keepAwake: createKeepAwake(deviceLogger),
    keyValueStorage: AsyncStorage,
    logger: deviceLogger,
    network: createNetwork(),
    systemBack: createSystemBack(),
    VideoView: createVideoView(mediaLibraryServices.assetReader),
  };

  // Android's cache keys ignore the edits that another app makes meanwhile.
  core.appLifecycle.subscribeToForeground(() => void Image.clearMemoryCache());

  return {
    ...core,
    ...createDevicePreviewServices(core),
    ...createDeviceEditorServices(core),
    ...createDeviceMapServices(core),
    ...createDeviceLockServices(core),
    ...createDeviceImportServices(core),
    ...createDeviceWidgetServices(core),
    ...createDeviceOrganizeServices(core),
  };
}
