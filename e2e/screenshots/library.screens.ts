import {test} from '@/e2e/screenshots/screenshotTest';
import {
  getDateIndex,
  getGrid,
  getThumbnails,
  storeViewPrefs,
  tapButton,
} from '@/e2e/support/grid';
import {getCenter} from '@/e2e/support/touchscreen';

test('library', async ({page, openApp, touchscreen, captureScreen}) => {
  await openApp('/library');
  await getThumbnails(page).first().waitFor();
  await captureScreen('library');

  await tapButton(page, 'Select');
  await page
    .getByRole('button', {name: /^Select ./})
    .last()
    .tap();
  await captureScreen('library-selection');
  await tapButton(page, 'Cancel');

  const center = await getCenter(getGrid(page));
  await touchscreen.startTouch(center);
  await touchscreen.moveTouch({x: center.x, y: 0});
  await captureScreen('library-scrolling');
  await touchscreen.endTouch();

  if (await page.getByRole('button', {name: 'Thumbnail size'}).isVisible()) {
    await tapButton(page, 'Thumbnail size');
    await tapButton(page, 'Increase columns');
    await tapButton(page, 'Increase columns');
    await captureScreen('library-columns');
  }
});

test('date index', async ({page, openApp, touchscreen, captureScreen}) => {
  await storeViewPrefs(page, {gridColumns: 10, wideGridColumns: 10});
  await openApp('/library', {assetCount: 100_000});
  const yearLabel = getDateIndex(page).getByText(/^’/).nth(3);
  const {x, y} = await getCenter(yearLabel);

  await touchscreen.startTouch({x, y: y - 40});
  await touchscreen.moveTouch({x, y});
  await captureScreen('library-date-index');
});

test('one day', async ({page, openApp, captureScreen}) => {
  await openApp('/');
  await page.getByRole('button', {name: /, 5 items$/}).tap();
  await getThumbnails(page).first().waitFor();
  await captureScreen('library-day');

  await tapButton(page, 'Screenshots');
  await captureScreen('library-no-matches');

  await page.getByRole('tab', {name: 'Calendar'}).tap();
  await tapButton(page, 'Latest');
  await page.getByText('100 items').waitFor();
  await captureScreen('latest');
});

test('loading and error', async ({page, openApp, captureScreen}) => {
  await openApp('/library', {
    stalledCalls: 'listNewestAssets',
    failingCalls: 'listNewestAssets',
  });
  await page.getByRole('progressbar', {name: 'Loading photos'}).waitFor();
  await captureScreen('library-loading');

  await page.evaluate(() =>
    window.fakeDevice.state.setState({stalledCalls: []}),
  );
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen('library-error');
});

test('limited access', async ({page, openApp, captureScreen}) => {
  await openApp('/library', {permissionStatus: 'limited'});
  await getThumbnails(page).first().waitFor();
  await captureScreen('library-limited');

  await page.evaluate(() =>
    window.fakeDevice.mediaStore.changeLimitedSelection([], ['a1', 'a2', 'a3']),
  );
  await page.getByRole('heading', {name: 'No photos chosen'}).waitFor();
  await captureScreen('library-limited-empty');
});

test('empty library', async ({page, openApp, captureScreen}) => {
  await openApp('/library', {assetCount: 0});
  await page.getByRole('heading', {name: 'No photos yet'}).waitFor();
  await captureScreen('library-empty');
});
