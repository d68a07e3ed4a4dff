import {test} from '@/e2e/screenshots/screenshotTest';
import {createLibraryAsset} from '@/e2e/support/fixtures';

test('slideshow', async ({page, openApp, captureScreen}) => {
  await openApp('/slideshow');
  await page.getByRole('button', {name: 'Show controls'}).tap();
  await page.getByRole('button', {name: 'Pause'}).tap();
  await captureScreen('slideshow-controls');

  await page.evaluate(() =>
    window.fakeDevice.mediaStore.removeRecords(
      window.fakeDevice.mediaStore.listRecords().map(record => record.id),
    ),
  );
  await page.getByText('Nothing to play').waitFor();
  await captureScreen('slideshow-empty');
});

test('slideshow while the library loads', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/slideshow', {stalledCalls: 'listNewestAssets'});
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen('slideshow-loading');
});

test('slideshow of failing assets', async ({page, openApp, captureScreen}) => {
  const video = createLibraryAsset('video', '2026-01-01T10:00:00Z', {
    mediaType: 'video',
    videoUri: '/clips/otters.mp4',
  });
  await openApp('/slideshow', {
    library: {assets: [video]},
    failingCalls: 'loadVideo',
  });
  await page.getByText("Can't play these items").waitFor();
  await captureScreen('slideshow-unavailable');
});

test('slideshow settings', async ({page, openApp, captureScreen}) => {
  await openApp('/settings');
  await page.getByRole('button', {name: /^Transition/}).tap();
  await captureScreen('slideshow-transition');

  await page.getByRole('button', {name: 'Back', exact: true}).tap();
  await page.getByRole('button', {name: /^Interval/}).tap();
  await captureScreen('slideshow-interval');
});
