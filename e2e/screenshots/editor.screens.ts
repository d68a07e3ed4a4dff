import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';
import {dragCrop, saveCopy, tapButtons} from '@/e2e/support/editorPage';
import {createLibraryAsset} from '@/e2e/support/fixtures';

/** Its listed dimensions are in the file's proportions, so they are trusted. */
const HORSE = createLibraryAsset('horse', '2025-08-15T14:18:00Z', {
  uri: '/photos/horse-mountains.jpg',
  width: 4032,
  height: 3024,
});

function openHorse(openApp, assetFields, parameters) {
  const library = {assets: [{...HORSE, ...assetFields}]};
  return openApp('/editor', {assetId: HORSE.id, library, ...parameters});
}

test('editor', async ({page, openApp, touchscreen, captureScreen}) => {
  await openHorse(openApp);
  await tapButtons(page, 'Square');
  await captureScreen('editor');

  await dragCrop(page, touchscreen, [0, 1], [0.15, 0.85]);
  await tapButtons(page, 'Rotate', 'Adjust crop');
  await captureScreen('editor-crop-buttons');

  await tapButtons(page, 'Hide crop buttons');
  await page.evaluate(() => window.fakeDevice.backListeners.at(-1)());
  await captureScreen('editor-discard');

  await setDeviceState(page, {stalledCalls: ['renderEdit']});
  await tapButtons(page, 'Keep editing', 'Save copy');
  await captureScreen('editor-saving');

  await setDeviceState(page, {stalledCalls: [], failingCalls: ['renderEdit']});
  await captureScreen('editor-save-failed');

  await setDeviceState(page, {failingCalls: []});
  await saveCopy(page);
  await captureScreen('editor-saved');
});

test('editor states', async ({page, openApp, captureScreen}) => {
  await openHorse(
    openApp,
    {isCloudOnly: true, width: 12_000, height: 9_000},
    {networkState: 'offline', stalledCalls: 'getFileUri'},
  );
  await page.getByText("You're offline").waitFor();
  await captureScreen('editor-offline');

  await setDeviceState(page, {isOnline: true});
  await captureScreen('editor-downloading');

  await setDeviceState(page, {stalledCalls: [], failingCalls: ['getFileUri']});
  await captureScreen('editor-download-failed');

  await setDeviceState(page, {failingCalls: []});
  await tapButtons(page, 'Retry', '16:9');
  await captureScreen('editor-oversized');

  await page.evaluate(() =>
    window.fakeDevice.mediaStore.removeRecords(['horse']),
  );
  await captureScreen('editor-missing');
});

test('editor without a photo', async ({page, openApp, captureScreen}) => {
  await openApp('/editor', {assetId: 'a3', stalledCalls: 'listNewestAssets'});
  await page.getByText('Opening…').waitFor();
  await captureScreen('editor-loading');

  await setDeviceState(page, {stalledCalls: []});
  await page.getByText("Videos can't be edited").waitFor();
  await captureScreen('editor-video');
});
