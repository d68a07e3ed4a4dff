import {test} from '@/e2e/screenshots/screenshotTest';

test('permission gate', async ({page, openApp, captureScreen}) => {
  await openApp('/', {permissionStatus: 'undetermined'});
  await page.getByText('Look back by date').waitFor();
  await captureScreen('gate');

  await page.getByRole('button', {name: 'Allow access to photos'}).tap();
  await page.getByRole('button', {name: "Don't Allow"}).tap();
  await page.getByText('Photo access is off').waitFor();
  await captureScreen('gate-denied');
});
