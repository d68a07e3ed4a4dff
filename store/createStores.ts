import type {Services} from '@/services/services';
import {createAlbumStore, type AlbumStore} from '@/store/albumStore';
import {
  createCloudStateStore,
  type CloudStateStore,
} from '@/store/cloudStateStore';
import {createDeviceStore, type DeviceStore} from '@/store/deviceStore';
import {
  createFeedbackDraftStore,
  type FeedbackDraftStore,
} from '@/store/feedbackDraftStore';
import {
  createGridPositionStore,
  type GridPositionStore,
} from '@/store/gridPositionStore';
import {
  createImportJobStore,
  type ImportJobStore,
} from '@/store/import/importJobStore';
import {
  createImportListingStore,
  type ImportListingStore,
} from '@/store/import/importListingStore';
import {
  createImportSettingsStore,
  type ImportSettingsStore,
} from '@/store/import/importSettingsStore';
import {createLibraryStore, type LibraryStore} from '@/store/libraryStore';
import {
  createLocationIndexStore,
  type LocationIndexStore,
} from '@/store/locationIndexStore';
import {
  createBiometricsStore,
  type BiometricsStore,
} from '@/store/lock/biometricsStore';
import {
  createLockedAssetsStore,
  type LockedAssetsStore,
} from '@/store/lock/lockedAssetsStore';
import {
  createLockSessionStore,
  type LockSessionStore,
} from '@/store/lock/lockSessionStore';
import {
  createLockSettingsStore,
  type LockSettingsStore,
} from '@/store/lock/lockSettingsStore';
import {
  createPasscodeStore,
  type PasscodeStore,
} from '@/store/lock/passcodeStore';
import {
  createPermissionStore,
  type PermissionStore,
} from '@/store/permissionStore';
import {createScopeStore, type ScopeStore} from '@/store/scopeStore';
import {
  createSlideshowSettingsStore,
  type SlideshowSettingsStore,
} from '@/store/slideshowSettingsStore';
import {
  createThumbnailLocatorStore,
  type ThumbnailLocatorStore,
} from '@/store/thumbnailLocatorStore';
import {createToastStore, type ToastStore} from '@/store/toastStore';
import {
  createVideoSoundStore,
  type VideoSoundStore,
} from '@/store/videoSoundStore';
import {
  createViewPrefsStore,
  type ViewPrefsStore,
} from '@/store/viewPrefsStore';
import {createWidgetStore, type WidgetStore} from '@/store/widgetStore';

export type Stores = {
  albumStore: AlbumStore;
  biometricsStore: BiometricsStore;
  cloudStateStore: CloudStateStore;
  deviceStore: DeviceStore;
  feedbackDraftStore: FeedbackDraftStore;
  gridPositionStore: GridPositionStore;
  importJobStore: ImportJobStore;
  importListingStore: ImportListingStore;
  importSettingsStore: ImportSettingsStore;
  libraryStore: LibraryStore;
  locationIndexStore: LocationIndexStore;
  lockedAssetsStore: LockedAssetsStore;
  lockSessionStore: LockSessionStore;
  lockSettingsStore: LockSettingsStore;
  passcodeStore: PasscodeStore;
  permissionStore: PermissionStore;
  scopeStore: ScopeStore;
  slideshowSettingsStore: SlideshowSettingsStore;
  thumbnailLocatorStore: ThumbnailLocatorStore;
  toastStore: ToastStore;
  videoSoundStore: VideoSoundStore;
  viewPrefsStore: ViewPrefsStore;
  widgetStore: WidgetStore;
};

export function createStores(services: Services): Stores {
  const toastStore = createToastStore();
  const permissionStore = createPermissionStore(services);
  const libraryStore = createLibraryStore(services, permissionStore);
  const albumStore = createAlbumStore(services, permissionStore, libraryStore);
  const sharedStores = {toastStore, permissionStore, libraryStore, albumStore};
  const lockStores = {
    biometricsStore: createBiometricsStore(services),
    lockedAssetsStore: createLockedAssetsStore(libraryStore, albumStore),
    lockSettingsStore: createLockSettingsStore(services, toastStore),
    passcodeStore: createPasscodeStore(services),
  };

  return {
    ...sharedStores,
    ...lockStores,
    cloudStateStore: createCloudStateStore(services),
    deviceStore: createDeviceStore(services),
    feedbackDraftStore: createFeedbackDraftStore(services, toastStore),
    gridPositionStore: createGridPositionStore(),
    importJobStore: createImportJobStore(services, sharedStores),
    importListingStore: createImportListingStore(services),
    importSettingsStore: createImportSettingsStore(services, toastStore),
    locationIndexStore: createLocationIndexStore(services, libraryStore),
    lockSessionStore: createLockSessionStore(lockStores),
    scopeStore: createScopeStore(),
    slideshowSettingsStore: createSlideshowSettingsStore(services, toastStore),
    thumbnailLocatorStore: createThumbnailLocatorStore(),
    videoSoundStore: createVideoSoundStore(),
    viewPrefsStore: createViewPrefsStore(services, toastStore),
    widgetStore: createWidgetStore(services, libraryStore),
  };
}
