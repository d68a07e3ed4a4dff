import {test} from '@/e2e/screenshots/screenshotTest';
import {createLibraryAsset} from '@/e2e/support/fixtures';
import {PASSCODE, startLock} from '@/e2e/support/lock';

const VIDEO = createLibraryAsset('clip', '2026-06-26T10:00:00Z', {
  mediaType: 'video',
  duration: 8,
});
const PARAMETERS = {library: {assets: [VIDEO]}, failingCalls: 'renderVideo'};

// React and the app log each error that a boundary catches.
test.use({consoleProblems: []});

test('render error', async ({page, openApp, captureScreen}) => {
  await openApp('/preview', {...PARAMETERS, assetId: VIDEO.id});
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('render-error');
});

test('render error while locked', async ({page, openApp, captureScreen}) => {
  await openApp('/settings', {...PARAMETERS, passcode: PASSCODE});
  await startLock(page, 'Start Kiosk');
  await page.getByText("Couldn't show this item").waitFor();
  await captureScreen('lock-render-error');
});
