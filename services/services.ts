import type {Accessibility} from '@/services/accessibility';
import type {AlbumLibrary} from '@/services/albumLibrary';
import type {AppLifecycle} from '@/services/appLifecycle';
import type {AssetReader} from '@/services/assetReader';
import type {AssetVerifier} from '@/services/assetVerifier';
import type {Biometrics} from '@/services/biometrics';
import type {DeviceInfo} from '@/services/deviceInfo';
import type {FileSharing} from '@/services/fileSharing';
import type {Haptics} from '@/services/haptics';
import type {ImageEditor} from '@/services/imageEditor';
import type {ImportDirectory} from '@/services/importDirectory';
import type {KeepAwake} from '@/services/keepAwake';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {LocationReader} from '@/services/locationReader';
import type {Logger} from '@/services/logger';
import type {MailComposer} from '@/services/mailComposer';
import type {MapView} from '@/services/mapView';
import type {Network} from '@/services/network';
import type {PhotoLibrary} from '@/services/photoLibrary';
import type {PhotoPermission} from '@/services/photoPermission';
import type {SecureRandom} from '@/services/secureRandom';
import type {SecureStorage} from '@/services/secureStorage';
import type {SystemBack} from '@/services/systemBack';
import type {SystemBars} from '@/services/systemBars';
import type {VideoView} from '@/services/videoView';
import type {WidgetPublisher} from '@/services/widgetPublisher';

/** Every device capability that the app uses. An entry point supplies them. */
export type Services = {
  accessibility: Accessibility;
  albumLibrary: AlbumLibrary;
  appLifecycle: AppLifecycle;
  assetReader: AssetReader;
  assetVerifier: AssetVerifier;
  biometrics: Biometrics;
  deviceInfo: DeviceInfo;
  fileSharing: FileSharing;
  haptics: Haptics;
  imageEditor: ImageEditor;
  importDirectory: ImportDirectory;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  locationCacheStorage: KeyValueStorage;
  locationReader: LocationReader;
  logger: Logger;
  mailComposer: MailComposer;
  network: Network;
  photoLibrary: PhotoLibrary;
  photoPermission: PhotoPermission;
  secureRandom: SecureRandom;
  secureStorage: SecureStorage;
  systemBack: SystemBack;
  systemBars: SystemBars;
  /** Null on Android, which has no widget. */
  widgetPublisher: WidgetPublisher | null;
  /** Null if the build has no Mapbox token. */
  MapView: MapView | null;
  VideoView: VideoView;
};
