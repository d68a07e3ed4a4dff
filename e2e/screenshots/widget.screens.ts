import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';

test('widget help', async ({page, openApp, captureScreen}) => {
  await openApp('/settings/widget', {stalledCalls: 'listAssetPage'});
  await page.getByText('Add the widget').waitFor();
  await captureScreen('widget-loading');

  await setDeviceState(page, {stalledCalls: []});
  await page
    .getByRole('button', {name: /Photo, /})
    .first()
    .waitFor();
  await captureScreen('widget-medium');

  await page.getByText('Small').tap();
  await captureScreen('widget-small');

  await page.getByText('Large').tap();
  await captureScreen('widget-large');
});

test('widget help without recent photos', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/settings/widget', {assetCount: 0});
  await page.getByText('No recent photos').waitFor();
  await captureScreen('widget-empty');

  await page.getByText('Small').tap();
  await captureScreen('widget-empty-small');
});

test('widget help with limited access', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/settings/widget', {permissionStatus: 'limited'});
  await page.getByText('Only the photos you chose').waitFor();
  await captureScreen('widget-limited');
});

test('widget help after a failed listing', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp('/settings/widget', {failingCalls: 'listAssetPage'});
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen('widget-error');
});
