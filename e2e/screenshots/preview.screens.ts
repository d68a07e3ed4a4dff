import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';
import {createLibraryAsset} from '@/e2e/support/fixtures';
import {CLOUD_VIDEO} from '@/e2e/support/preview';

test('photo', async ({page, viewport, openApp, touchscreen, captureScreen}) => {
  const center = {x: viewport.width / 2, y: viewport.height / 2};
  await openApp('/preview', {assetId: 'a20'});
  await page.getByRole('button', {name: 'Info'}).waitFor();
  await captureScreen('preview');

  await page.getByRole('button', {name: 'Info'}).tap();
  await captureScreen('preview-info');
  await page.evaluate(() => window.fakeDevice.backListeners.at(-1)());
  await page.getByText('Show this day').waitFor({state: 'detached'});
  await page.getByRole('button', {name: 'Info'}).tap({trial: true});

  await touchscreen.pinchAt(center, 40, 280);
  await captureScreen('preview-zoomed');
});

test('swipe down', async ({
  page,
  viewport,
  openApp,
  touchscreen,
  captureScreen,
}) => {
  const center = {x: viewport.width / 2, y: viewport.height / 2};
  await openApp('/library');
  await page.getByTestId('thumbnail-a1').tap();
  await page.getByRole('button', {name: 'Info'}).waitFor();
  await captureScreen('preview-portrait');

  await touchscreen.startTouch(center);
  await touchscreen.moveTouch({x: center.x + 20, y: center.y + 170});
  await captureScreen('preview-dismissing');
});

test('video', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {assetId: 'a3', stalledCalls: 'loadVideo'});
  await page.getByText('Preparing video…').waitFor();
  await captureScreen('preview-video-preparing');

  await setDeviceState(page, {stalledCalls: []});
  await page.getByText(/0:0[2-7]/).waitFor();
  await page.getByRole('button', {name: 'Pause'}).tap();
  await captureScreen('preview-video');
});

test('Live Photo', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {assetId: 'a2'});
  await page.getByRole('button', {name: 'Live', exact: true}).waitFor();
  await captureScreen('preview-live');
});

test('cloud-only photo', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {
    assetId: 'a9',
    networkState: 'offline',
    stalledCalls: 'getFileUri',
  });
  await page.getByText('Go online to download').waitFor();
  await captureScreen('preview-offline');

  await setDeviceState(page, {isOnline: true});
  await page.getByText('Downloading…').waitFor();
  await captureScreen('preview-downloading');

  await setDeviceState(page, {stalledCalls: [], failingCalls: ['getFileUri']});
  await page.getByText("Couldn't download").waitFor();
  await captureScreen('preview-download-failed');
});

test('cloud-only video', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {
    assetId: CLOUD_VIDEO.id,
    library: {assets: [CLOUD_VIDEO]},
    stalledCalls: 'getFileUri',
  });
  await page.getByText('Downloading…').waitFor();
  await captureScreen('preview-video-downloading');
});

test('playback error', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {assetId: 'a3', failingCalls: 'loadVideo'});
  await page.getByText("Couldn't play video").waitFor();
  await captureScreen('preview-playback-failed');
});

test('decode error', async ({page, openApp, captureScreen}) => {
  const asset = createLibraryAsset('corrupt', '2026-06-26T07:42:00Z', {
    uri: 'data:image/jpeg;base64,AAAA',
  });
  await openApp('/preview', {assetId: asset.id, library: {assets: [asset]}});
  await page.getByText("Couldn't open photo").waitFor();
  await captureScreen('preview-decode-failed');
});

test('link outside a limited selection', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/preview', {
    assetId: 'a20',
    permissionStatus: 'limited',
    failingCalls: 'listAssetPage',
  });
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen('preview-load-failed');

  await setDeviceState(page, {failingCalls: []});
  await page.getByRole('button', {name: 'Retry'}).tap();
  await page.getByText("This item isn't available").waitFor();
  await captureScreen('preview-limited');
});

test('link without an asset', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {
    assetId: 'unknown',
    stalledCalls: 'listAssetPage',
  });
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen('preview-loading');

  await setDeviceState(page, {stalledCalls: []});
  await page.getByText("This item isn't available").waitFor();
  await captureScreen('preview-missing');

  await setDeviceState(page, {isForeground: false, permissionStatus: 'denied'});
  await setDeviceState(page, {isForeground: true});
  await page.getByRole('button', {name: 'Open Settings'}).waitFor();
  await captureScreen('preview-denied');
});
