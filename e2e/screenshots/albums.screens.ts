import {test} from '@/e2e/screenshots/screenshotTest';
import {tapButton} from '@/e2e/support/grid';

test('albums', async ({page, openApp, captureScreen}) => {
  await openApp('/albums');
  await page.getByRole('button', {name: /^India/}).waitFor();
  await captureScreen('albums');

  await tapButton(page, 'New album');
  await page.getByLabel('Album name').fill('Trip');
  await tapButton(page, 'Create album');
  await captureScreen('albums-duplicate-name');

  await page
    .getByLabel('Album name')
    .fill('Ceramics, glassware and prints for the spring window');
  await tapButton(page, 'Create album');
  await page
    .getByRole('button', {name: /^Screenshots/})
    .scrollIntoViewIfNeeded();
  await captureScreen('albums-created');

  await tapButton(page, /^Ceramics/);
  await page.getByRole('heading', {name: 'Album is empty'}).waitFor();
  await page.getByRole('alert').waitFor({state: 'hidden'});
  await captureScreen('albums-empty-album');
});

const STATES = [
  ['loading', {stalledCalls: 'listAlbums'}],
  ['error', {failingCalls: 'listAlbums'}],
  ['empty', {assetCount: 0}],
  ['limited', {permissionStatus: 'limited'}],
  ['limited-android', {permissionStatus: 'limited', devicePlatform: 'android'}],
];

for (const [stateName, parameters] of STATES) {
  test(`albums ${stateName}`, async ({page, openApp, captureScreen}) => {
    await openApp('/albums', parameters);
    await page.getByRole('heading', {name: 'Albums', exact: true}).waitFor();
    await captureScreen(`albums-${stateName}`);
  });
}

test('selection actions', async ({page, openApp, captureScreen}) => {
  await openApp('/library', {
    devicePlatform: 'android',
    stalledCalls: 'getFileUri',
  });
  await tapButton(page, 'Select');
  await page.getByTestId('thumbnail-a1').tap();
  await page.getByTestId('thumbnail-a2').tap();

  await tapButton(page, 'Add to album');
  await captureScreen('selection-add-to-album');
  await tapButton(page, 'New album');
  await captureScreen('selection-new-album');
  await tapButton(page, 'Close');

  await tapButton(page, 'Delete');
  await captureScreen('selection-delete-android');
  await tapButton(page, 'Close');

  await tapButton(page, 'Share');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('selection-share');
});

test('adding to an album with limited access', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/library', {
    permissionStatus: 'limited',
    stalledCalls: 'addAssetsToAlbum',
  });
  await tapButton(page, 'Select');
  await page
    .getByRole('button', {name: /^Select ./})
    .last()
    .tap();
  await tapButton(page, 'Add to album');
  await captureScreen('selection-add-limited');

  await tapButton(page, 'Allow full access');
  await tapButton(page, 'Allow Full Access');
  await tapButton(page, /^India/);
  await captureScreen('selection-adding');
});
