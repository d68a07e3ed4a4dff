import {delay} from 'es-toolkit/promise';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {
  createFakeMediaStore,
  type FakeMediaStore,
} from '@/dev/fakes/fakeMediaStore';
import type {
  AssetRecord,
  ImportFileRecord,
  LibraryData,
} from '@/dev/library/assetRecord';
import type {DeviceInfo} from '@/services/deviceInfo';
import type {KeepAwakeTag} from '@/services/keepAwake';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import {
  hasPhotoAccess,
  type PermissionStatus,
} from '@/services/photoPermission';

/** A system dialog. The first choice confirms and the last one refuses. */
export type SystemPrompt = {title: string; message: string; choices: string[]};

export type MediaMetadata = Pick<
  AssetRecord,
  'uri' | 'videoUri' | 'width' | 'height' | 'durationMs' | 'fileSize'
>;

/** What a browser or a test supplies for the operating system. */
export type FakeHost = {
  storage: KeyValueStorage;
  /** Resolves to the choice that was made. */
  showPrompt: (prompt: SystemPrompt) => Promise<string>;
  /** Rejects if the file is empty or cannot be decoded. */
  decodeMedia: (
    fileUri: string,
    mediaType: AssetRecord['mediaType'],
  ) => Promise<MediaMetadata>;
};

export type FakeDeviceState = {
  permissionStatus: PermissionStatus;
  isOnline: boolean;
  isForeground: boolean;
  fontScale: number;
  /** The names of the service methods that reject. */
  failingCalls: readonly string[];
  /** The names of the service methods that wait until they are removed here. */
  stalledCalls: readonly string[];
};

export type FakeDevice = FakeHost & {
  info: DeviceInfo;
  state: StoreApi<FakeDeviceState>;
  mediaStore: FakeMediaStore;
  importFiles: ImportFileRecord[];
  /** Options of single fakes, from the dev entry's query string. */
  parameters: Partial<Record<string, string>>;
  wakeLockTags: Set<KeepAwakeTag>;
  /** Android's back button calls the last one. */
  backListeners: (() => void)[];
  /** Each asynchronous fake method starts with this: it delays, stalls or fails. */
  beginCall: (methodName: string) => Promise<void>;
  /** Throws if `methodName` is in `failingCalls`. For synchronous code. */
  throwIfFailing: (methodName: string) => void;
  /** Whether the permission lets the app read the asset. */
  isAccessible: (assetId: string) => boolean;
};

type FakeDeviceOptions = Partial<FakeDeviceState & DeviceInfo & LibraryData> & {
  limitedAssetIds?: string[];
  parameters?: FakeDevice['parameters'];
  /** Without it, calls resolve in a microtask. */
  callLatencyMs?: number;
};

const DEFAULT_LIMITED_ASSET_COUNT = 3;

export function createFakeDevice(
  host: FakeHost,
  {
    assets = [],
    albums = [],
    importFiles = [],
    limitedAssetIds = assets
      .slice(0, DEFAULT_LIMITED_ASSET_COUNT)
      .map(record => record.id),
    permissionStatus = 'granted',
    isOnline = true,
    isForeground = true,
    fontScale = 1,
    failingCalls = [],
    stalledCalls = [],
    platform = 'ios',
    isTablet = false,
    locale = 'en-US',
    firstWeekday = 0,
    appVersion = '1.0.0',
    parameters = {},
    callLatencyMs,
  }: FakeDeviceOptions,
): FakeDevice {
  const state = createStore<FakeDeviceState>(() => ({
    permissionStatus,
    isOnline,
    isForeground,
    fontScale,
    failingCalls,
    stalledCalls,
  }));
  const mediaStore = createFakeMediaStore(assets, albums, limitedAssetIds);

  function waitForStateChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = state.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  function throwIfFailing(methodName: string): void {
    if (state.getState().failingCalls.includes(methodName)) {
      throw new Error(`Injected failure in methodName=${methodName}`);
    }
  }

  return {
    ...host,
    info: {platform, isTablet, locale, firstWeekday, appVersion},
    state,
    mediaStore,
    importFiles: [...importFiles],
    parameters,
    wakeLockTags: new Set(),
    backListeners: [],
    beginCall: async methodName => {
      if (callLatencyMs !== undefined) {
        await delay(callLatencyMs);
      }
      while (state.getState().stalledCalls.includes(methodName)) {
        await waitForStateChange();
      }
      throwIfFailing(methodName);
    },
    throwIfFailing,
    isAccessible: assetId => {
      const status = state.getState().permissionStatus;
      const isPermitted =
        status === 'granted' ||
        (status === 'limited' && mediaStore.isInLimitedSelection(assetId));
      return isPermitted && mediaStore.getRecord(assetId) !== undefined;
    },
  };
}

/** `beginCall` for a method that rejects without photo access. */
export async function beginLibraryCall(
  device: FakeDevice,
  methodName: string,
): Promise<void> {
  await device.beginCall(methodName);
  const {permissionStatus} = device.state.getState();
  if (!hasPhotoAccess(permissionStatus)) {
    throw new Error(
      `${methodName} requires photo access, permissionStatus=${permissionStatus}`,
    );
  }
}

export function getAccessibleRecord(
  device: FakeDevice,
  assetId: string,
): AssetRecord {
  const record = device.mediaStore.getRecord(assetId);
  if (!record || !device.isAccessible(assetId)) {
    throw new Error(`No accessible asset has assetId=${assetId}`);
  }
  return record;
}
