import type {AlbumLibrary} from '@/services/albumLibrary';
import type {AppLifecycle} from '@/services/appLifecycle';
import type {AssetReader} from '@/services/assetReader';
import type {DeviceInfo} from '@/services/deviceInfo';
import type {EditorServices} from '@/services/features/editor';
import type {ImportServices} from '@/services/features/import';
import type {LockServices} from '@/services/features/lock';
import type {MapServices} from '@/services/features/map';
import type {OrganizeServices} from '@/services/features/organize';
import type {PreviewServices} from '@/services/features/preview';
import type {WidgetServices} from '@/services/features/widget';
import type {Haptics} from '@/services/haptics';
import type {KeepAwake} from '@/services/keepAwake';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {Logger} from '@/services/logger';
import type {Network} from '@/services/network';
import type {PhotoLibrary} from '@/services/photoLibrary';
import type {PhotoPermission} from '@/services/photoPermission';
import type {SystemBack} from '@/services/systemBack';
import type {VideoView} from '@/services/videoView';

export type CoreServices = {
  albumLibrary: AlbumLibrary;
  appLifecycle: AppLifecycle;
  assetReader: AssetReader;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  logger: Logger;
  network: Network;
  photoLibrary: PhotoLibrary;
  photoPermission: PhotoPermission;
  systemBack: SystemBack;
  VideoView: VideoView;
};

/** Every device capability that the app uses. An entry point supplies them. */
export type Services = CoreServices &
  PreviewServices &
  EditorServices &
  MapServices &
  LockServices &
  ImportServices &
  WidgetServices &
  OrganizeServices;
