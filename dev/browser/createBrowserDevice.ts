import {getCalendars} from 'expo-localization';

import {decodeMedia} from '@/dev/browser/decodeMedia';
import {
  permissionStatusSchema,
  readParameters,
} from '@/dev/browser/readParameters';
import {showSystemPrompt} from '@/dev/browser/showSystemPrompt';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeHost,
} from '@/dev/fakes/fakeDevice';
import type {AssetRecord, LibraryData} from '@/dev/library/assetRecord';
import {createSampleLibrary} from '@/dev/library/createSampleLibrary';
import {fetchLibraryData} from '@/dev/library/fetchLibraryData';
import {version} from '@/package.json';

const PERMISSION_STORAGE_KEY = 'dev.permissionStatus';

const browserHost: FakeHost = {
  showPrompt: showSystemPrompt,
  decodeMedia,
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
};

/** An undecodable video keeps its `uri`, and fails in the app as it would. */
async function addVideoPoster(record: AssetRecord): Promise<AssetRecord> {
  if (record.mediaType !== 'video' || record.videoUri) {
    return record;
  }
  const {uri} = await decodeMedia(record.uri, 'video').catch(() => record);
  return {...record, uri, videoUri: record.uri};
}

async function loadLibraryData(libraryUrl: string): Promise<LibraryData> {
  const libraryData = await fetchLibraryData(libraryUrl);
  return {
    ...libraryData,
    assets: await Promise.all(libraryData.assets.map(addVideoPoster)),
  };
}

/** The device that the page's query parameters describe. */
export async function createBrowserDevice(): Promise<FakeDevice> {
  const parameters = readParameters();
  const libraryData = parameters.libraryUrl
    ? await loadLibraryData(parameters.libraryUrl)
    : createSampleLibrary(parameters, Date.now());
  const storedStatus = permissionStatusSchema
    .catch('undetermined')
    .parse(localStorage.getItem(PERMISSION_STORAGE_KEY));

  const device = createFakeDevice(browserHost, {
    ...libraryData,
    permissionStatus: parameters.permissionStatus ?? storedStatus,
    isOnline: parameters.networkState === 'online',
    fontScale: parameters.fontScale,
    failingCalls: parameters.failingCalls,
    stalledCalls: parameters.stalledCalls,
    platform: parameters.devicePlatform,
    isTablet:
      navigator.maxTouchPoints > 0 &&
      window.parent === window &&
      Math.min(screen.width, screen.height) >= 600,
    locale: navigator.language,
    firstWeekday: (getCalendars()[0].firstWeekday ?? 1) - 1,
    appVersion: version,
    parameters: parameters.query,
    callLatencyMs: 0,
  });

  device.state.subscribe(({permissionStatus}) =>
    localStorage.setItem(PERMISSION_STORAGE_KEY, permissionStatus),
  );
  document.addEventListener('visibilitychange', () =>
    device.state.setState({isForeground: !document.hidden}),
  );
  window.addEventListener('online', () =>
    device.state.setState({isOnline: true}),
  );
  window.addEventListener('offline', () =>
    device.state.setState({isOnline: false}),
  );
  return device;
}
