import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';
import {createLibraryAsset} from '@/e2e/support/fixtures';
import {getCenter} from '@/e2e/support/touchscreen';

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

test('map with limited access', async ({page, openApp, captureScreen}) => {
  await openApp('/map', {permissionStatus: 'limited'});
  await waitForMap(page);
  await captureScreen('map-limited');
});

test('map without locations', async ({page, openApp, captureScreen}) => {
  const assets = [createLibraryAsset('a1', '2026-06-26T07:42:00Z')];
  await openApp('/map', {library: {assets}});
  await page.getByText('No places yet').waitFor();
  await captureScreen('map-empty');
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
  await touchscreen.startTouch(
    await getCenter(page.getByTestId('cluster-pin').first()),
  );
  await page.getByTestId('peek').waitFor();
  await captureScreen('map-peek');
});

test('mini map', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {assetId: 'a20'});
  await page.getByRole('button', {name: 'Info'}).tap();
  await page.getByTestId('map-outlines').waitFor();
  await page.getByText(/° N/).scrollIntoViewIfNeeded();
  await captureScreen('map-mini');

  await setDeviceState(page, {isOnline: false});
  await captureScreen('map-mini-offline');
});
