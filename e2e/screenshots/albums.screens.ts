import {test} from '@/e2e/screenshots/screenshotTest';

test('albums', async ({page, openApp, captureScreen}) => {
  await openApp('/albums');
  await page.getByRole('button', {name: /^India/}).waitFor();
  await captureScreen('albums');

  await page.getByRole('button', {name: 'New album'}).tap();
  await page.getByLabel('Album name').fill('Trip');
  await page.getByRole('button', {name: 'Create album'}).tap();
  await captureScreen('albums-duplicate-name');

  await page
    .getByLabel('Album name')
    .fill('Ceramics, glassware and prints for the spring window');
  await page.getByRole('button', {name: 'Create album'}).tap();
  await page
    .getByRole('button', {name: /^Screenshots/})
    .scrollIntoViewIfNeeded();
  await captureScreen('albums-created');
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
  await page.getByRole('button', {name: 'Select', exact: true}).tap();
  await page.getByTestId('thumbnail-a1').tap();
  await page.getByTestId('thumbnail-a2').tap();

  await page.getByRole('button', {name: 'Add to album'}).tap();
  await captureScreen('selection-add-to-album');
  await page.getByRole('button', {name: 'Close'}).tap();

  await page.getByRole('button', {name: 'Delete'}).tap();
  await captureScreen('selection-delete-android');
  await page.getByRole('button', {name: 'Close'}).tap();

  await page.getByRole('button', {name: 'Share'}).tap();
  await page.getByRole('progressbar').waitFor();
  await captureScreen('selection-share');
});
