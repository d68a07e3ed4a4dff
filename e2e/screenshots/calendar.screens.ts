import {range} from 'es-toolkit/math';

import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';
import {createLibraryAsset} from '@/e2e/support/fixtures';

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime('2026-09-28T18:00:00+02:00');
});

test('calendar levels', async ({page, openApp, captureScreen}) => {
  await openApp();
  await page.getByRole('button', {name: 'Play slideshow'}).waitFor();
  await captureScreen('calendar-day');

  const expandButton = page.getByRole('button', {name: 'Expand sheet'});
  if (await expandButton.isVisible()) {
    await expandButton.tap();
    await captureScreen('calendar-on-this-day');
  }

  await page.getByRole('radio', {name: 'Month'}).tap();
  await page.getByText('On this day').waitFor({state: 'detached'});
  await captureScreen('calendar-month');

  await page.getByRole('radio', {name: 'Year'}).tap();
  await page.getByText('January').waitFor({state: 'detached'});
  await captureScreen('calendar-year');
});

test('calendar with long counts', async ({page, openApp, captureScreen}) => {
  const countsByDay = {10: 1_204, 11: 388, 12: 48, 28: 200};
  const assets = Object.entries(countsByDay).flatMap(([day, count]) =>
    range(count).map(index =>
      createLibraryAsset(`${day}-${index}`, `2026-09-${day}T10:00:00Z`),
    ),
  );
  await openApp('/', {library: {assets}});
  await page.getByRole('button', {name: /1,204 items/}).waitFor();
  await captureScreen('calendar-day-long-counts');

  await page.getByRole('radio', {name: 'Month'}).tap();
  await page.getByText('On this day').waitFor({state: 'detached'});
  await page.getByRole('button', {name: /^September/}).scrollIntoViewIfNeeded();
  await captureScreen('calendar-month-long-counts');
});

test('calendar loading and error', async ({page, openApp, captureScreen}) => {
  await openApp('/', {
    assetCount: 14,
    stalledCalls: 'listAssetPage',
    failingCalls: 'listAssetPage',
  });
  await page.getByText('On this day').waitFor();
  await captureScreen('calendar-loading');

  await page.getByRole('radio', {name: 'Year'}).tap();
  await captureScreen('calendar-year-loading');

  await setDeviceState(page, {stalledCalls: []});
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen('calendar-error');
});

test('calendar with limited access', async ({page, openApp, captureScreen}) => {
  const whiteAsset = createLibraryAsset('white', '2026-08-14T10:00:00Z', {
    uri: '/screenshots/packing-list.png',
  });
  await openApp('/', {
    permissionStatus: 'limited',
    library: {assets: [whiteAsset]},
  });
  await page.getByText('Nothing from this month').waitFor();
  await captureScreen('calendar-empty-month');

  await page.getByRole('button', {name: /^Go to Aug/}).tap();
  await captureScreen('calendar-limited');

  const expandButton = page.getByRole('button', {name: 'Expand sheet'});
  if (await expandButton.isVisible()) {
    await expandButton.tap();
    await captureScreen('calendar-on-this-day-empty');
  }

  await page.getByRole('radio', {name: 'Month'}).tap();
  await captureScreen('calendar-month-limited');
});

test('calendar without assets', async ({page, openApp, captureScreen}) => {
  await openApp('/', {assetCount: 0});
  await page.getByRole('heading', {name: 'Calendar'}).waitFor();
  await captureScreen('calendar-empty');

  await openApp('/', {assetCount: 0, permissionStatus: 'limited'});
  await page.getByText('No photos chosen').waitFor();
  await captureScreen('calendar-empty-limited');
});
