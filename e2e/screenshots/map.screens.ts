import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';
import {createLibraryAsset} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

const CREATION_DATE = '2026-06-26T07:42:00Z';

async function waitForMap(page) {
  await page.getByTestId('map-outlines').waitFor();
  await page.getByTestId('cluster-pin').first().waitFor();
}

test('map', async ({page, openApp, captureScreen}) => {
  await openApp('/map', {stalledCalls: 'listAssetPage'});
  await page.getByLabel('Loading map').waitFor();
  await captureScreen('map-loading');

  await setDeviceState(page, {stalledCalls: []});
  await waitForMap(page);
  await captureScreen('map');

  await page.getByRole('button', {name: 'All years'}).tap();
  await captureScreen('map-years');

  await page.getByRole('radio').nth(3).tap();
  await captureScreen('map-year');

  await setDeviceState(page, {isOnline: false});
  await captureScreen('map-offline');
});

test('map of a large library', async ({page, openApp, captureScreen}) => {
  await openApp('/map', {assetCount: 30_000});
  await waitForMap(page);
  await captureScreen('map-large-library');
});

test('map of an area without assets', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const assets = [-9, 24].map(longitude =>
    createLibraryAsset(`a${longitude}`, CREATION_DATE, {
      latitude: 39,
      longitude,
    }),
  );
  await openApp('/map', {library: {assets}});
  await waitForMap(page);
  await page.getByRole('button', {name: 'Zoom in'}).tap();
  await page.getByText('No items in this area').waitFor();
  await captureScreen('map-empty-area');
});

test('map with limited access', async ({page, openApp, captureScreen}) => {
  await openApp('/map', {permissionStatus: 'limited'});
  await waitForMap(page);
  await captureScreen('map-limited');
});

test('map without locations', async ({page, openApp, captureScreen}) => {
  const assets = [createLibraryAsset('a1', CREATION_DATE)];
  await openApp('/map', {library: {assets}});
  await page.getByText('No places yet').waitFor();
  await captureScreen('map-no-locations');

  await page.evaluate(() => window.fakeDevice.mediaStore.removeRecords(['a1']));
  await page.getByRole('button', {name: 'Import files'}).waitFor();
  await captureScreen('map-empty');
});

test('map without media location access', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/map', {
    devicePlatform: 'android',
    mediaLocationAccess: 'denied',
  });
  await page.getByText('Photo locations are hidden').waitFor();
  await captureScreen('map-index-denied');
});

test('map while Android indexes', async ({page, openApp, captureScreen}) => {
  await openApp('/map', {
    devicePlatform: 'android',
    assetCount: 3_000,
    libraryShape: 'worstCase',
    failingCalls: 'readLocations',
    locationReadDurationMs: 3,
  });
  await page.getByText("Couldn't read locations").waitFor();
  await captureScreen('map-index-error');

  await setDeviceState(page, {failingCalls: []});
  await page.getByRole('button', {name: 'Retry'}).tap();
  await page.getByText(/^[4-9]\d%$/).waitFor();
  await setDeviceState(page, {stalledCalls: ['readLocations']});
  await waitForMap(page);
  await captureScreen('map-indexing');

  await setDeviceState(page, {
    stalledCalls: [],
    failingCalls: ['readLocations'],
  });
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen('map-index-interrupted');
});

test('map peek', async ({page, openApp, touchscreen, captureScreen}) => {
  await openApp('/map');
  await waitForMap(page);
  const largestPin = page
    .getByTestId('cluster-pin')
    .filter({hasText: /^([5-9]\d|\d{3})$/});
  await touchscreen.startTouch(await getCenter(largestPin));
  await page.getByTestId('peek').waitFor();
  await captureScreen('map-peek');
});

test('mini map', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {assetId: 'a20'});
  await page.getByRole('button', {name: 'Info'}).tap();
  await page.getByTestId('map-outlines').waitFor();
  await page.getByText('° N').scrollIntoViewIfNeeded();
  await captureScreen('map-mini');

  await setDeviceState(page, {isOnline: false});
  await captureScreen('map-mini-offline');
});
