import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';
import {createLibraryAsset} from '@/e2e/support/fixtures';

const CASTLE = createLibraryAsset('castle', '2025-08-15T14:18:00Z', {
  uri: '/photos/neuschwanstein-castle.jpg',
  filename: 'IMG_4821.HEIC',
  width: 4032,
  height: 2688,
  fileSize: 2_400_000,
  latitude: 47.5576,
  longitude: 10.7498,
  exif: {
    ColorModel: 'RGB',
    Orientation: 1,
    ProfileName: 'Display P3',
    '{TIFF}': {Make: 'Apple', Model: 'iPhone 15 Pro', Software: '18.6'},
    '{Exif}': {
      LensModel: 'iPhone 15 Pro back triple camera 6.86mm f/1.78',
      FNumber: 1.78,
      ExposureTime: 0.0008,
      ISOSpeedRatings: [64],
      FocalLength: 6.86,
      Flash: 16,
      MeteringMode: 5,
    },
  },
});

async function openInfo({page, openApp}, assetFields, parameters) {
  const library = {assets: [{...CASTLE, ...assetFields}]};
  await openApp('/preview', {assetId: CASTLE.id, library, ...parameters});
  await page.getByRole('button', {name: 'Info'}).tap();
}

test('info', async ({page, openApp, captureScreen}) => {
  await openInfo(
    {page, openApp},
    {},
    {stalledCalls: 'getExif', failingCalls: 'getExif'},
  );
  await captureScreen('info-loading');

  await setDeviceState(page, {stalledCalls: []});
  await captureScreen('info-failed');

  await setDeviceState(page, {failingCalls: []});
  await page.getByRole('button', {name: 'Retry'}).tap();
  await page.getByText('Apple iPhone 15 Pro').waitFor();
  await captureScreen('info');

  await page.getByRole('button', {name: 'All details'}).tap();
  await captureScreen('info-all-details');
});

test('info offline', async ({page, openApp, captureScreen}) => {
  await openInfo(
    {page, openApp},
    {isCloudOnly: true},
    {networkState: 'offline'},
  );
  await captureScreen('info-offline');
});

test('info of a video', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {assetId: 'a3'});
  await page.getByRole('button', {name: 'Info'}).tap();
  await captureScreen('info-video');
});
