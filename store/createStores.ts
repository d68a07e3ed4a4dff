import type {Services} from '@/services/services';
import {createAlbumStore, type AlbumStore} from '@/store/albumStore';
import {
  createCloudStateStore,
  type CloudStateStore,
} from '@/store/cloudStateStore';
import {createDeviceStore, type DeviceStore} from '@/store/deviceStore';
import {createEditorStores, type EditorStores} from '@/store/features/editor';
import {createGridStores, type GridStores} from '@/store/features/grid';
import {createImportStores, type ImportStores} from '@/store/features/import';
import {createLockStores, type LockStores} from '@/store/features/lock';
import {createMapStores, type MapStores} from '@/store/features/map';
import {
  createOrganizeStores,
  type OrganizeStores,
} from '@/store/features/organize';
import {
  createPreviewStores,
  type PreviewStores,
} from '@/store/features/preview';
import {createWidgetStores, type WidgetStores} from '@/store/features/widget';
import {createLibraryStore, type LibraryStore} from '@/store/libraryStore';
import {
  createPermissionStore,
  type PermissionStore,
} from '@/store/permissionStore';
import {createScopeStore, type ScopeStore} from '@/store/scopeStore';
import {
  createThumbnailLocatorStore,
  type ThumbnailLocatorStore,
} from '@/store/thumbnailLocatorStore';
import {createToastStore, type ToastStore} from '@/store/toastStore';
import {
  createViewPrefsStore,
  type ViewPrefsStore,
} from '@/store/viewPrefsStore';

export type CoreStores = {
  albumStore: AlbumStore;
  cloudStateStore: CloudStateStore;
  deviceStore: DeviceStore;
  libraryStore: LibraryStore;
  permissionStore: PermissionStore;
  scopeStore: ScopeStore;
  thumbnailLocatorStore: ThumbnailLocatorStore;
  toastStore: ToastStore;
  viewPrefsStore: ViewPrefsStore;
};

export type Stores = CoreStores &
  GridStores &
  PreviewStores &
  EditorStores &
  MapStores &
  LockStores &
  ImportStores &
  WidgetStores &
  OrganizeStores;

export function createStores(services: Services): Stores {
  const toastStore = createToastStore();
  const deviceStore = createDeviceStore(services);
  const permissionStore = createPermissionStore(services);
  const libraryStore = createLibraryStore(services, permissionStore);
  const core: CoreStores = {
    toastStore,
    deviceStore,
    permissionStore,
    libraryStore,
    albumStore: createAlbumStore(services, permissionStore, libraryStore),
    cloudStateStore: createCloudStateStore(services),
    scopeStore: createScopeStore(),
    thumbnailLocatorStore: createThumbnailLocatorStore(),
    viewPrefsStore: createViewPrefsStore(services, toastStore),
  };

  return {
    ...core,
    ...createGridStores(services, core),
    ...createPreviewStores(services, core),
    ...createEditorStores(services, core),
    ...createMapStores(services, core),
    ...createLockStores(services, core),
    ...createImportStores(services, core),
    ...createWidgetStores(services, core),
    ...createOrganizeStores(services, core),
  };
}
