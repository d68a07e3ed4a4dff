import {test} from '@/e2e/screenshots/screenshotTest';
import {setDeviceState} from '@/e2e/support/deviceState';

const ROUTE = '/settings/import';

const MIXED_FILES = [
  {
    path: 'Autumn catalog for the harbour gallery/Alpaca.jpg',
    uri: '/photos/alpaca.jpg',
  },
  {
    path: 'Autumn catalog for the harbour gallery/Koala.jpg',
    uri: '/photos/koala.jpg',
  },
  {
    path: 'Autumn catalog for the harbour gallery/Otters.mp4',
    uri: '/clips/otters.mp4',
  },
  {path: 'Empty.jpg', uri: 'data:,'},
  {path: 'Scan 12.jpg', uri: 'data:image/jpeg,damaged'},
  {path: 'Toucan.jpg', uri: '/photos/toucan.jpg'},
  ...Array.from({length: 24}, (_, index) => ({
    path: `Raw/DSC_${1000 + index}.NEF`,
    uri: 'data:,raw',
  })),
];

function tapButton(page, name) {
  return page.getByRole('button', {name, exact: true}).tap();
}

async function replaceFiles(page, files) {
  await page.evaluate(importFiles => {
    window.fakeDevice.importFiles = importFiles;
  }, files);
  await setDeviceState(page, {isForeground: false});
  await setDeviceState(page, {isForeground: true});
}

test('Read In from listing to result', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp(ROUTE, {stalledCalls: 'listEntries'});
  await page.getByLabel('Reading the folder').waitFor();
  await captureScreen('import-loading');

  await setDeviceState(page, {stalledCalls: []});
  await page.getByText('files found').waitFor();
  await captureScreen('import-listing');

  await page.evaluate(() => {
    const {mediaStore, state, importFiles} = window.fakeDevice;
    const unsubscribe = mediaStore.subscribeToChanges(() => {
      if (importFiles.length === 3) {
        state.setState({stalledCalls: ['deleteFile']});
        unsubscribe();
      }
    });
  });
  await tapButton(page, 'Import');
  await page.getByText('File 3 of 4').waitFor();
  await captureScreen('import-progress');

  await setDeviceState(page, {stalledCalls: []});
  await page.getByText('Import finished').waitFor();
  await captureScreen('import-result');

  await tapButton(page, 'Check for more files');
  await page.getByText('Nothing to import yet').waitFor();
  await captureScreen('import-empty');

  await replaceFiles(page, MIXED_FILES);
  await page.getByText('Files outside a folder').scrollIntoViewIfNeeded();
  await captureScreen('import-listing-long');

  await tapButton(page, 'Import');
  await page.getByText('Import finished').waitFor();
  await captureScreen('import-result-failures');
});

test('Read In refusals and errors', async ({page, openApp, captureScreen}) => {
  await openApp(ROUTE, {importFileCount: 50_001});
  await page.getByText('Too many files').waitFor();
  await captureScreen('import-too-many-files');

  await setDeviceState(page, {failingCalls: ['listEntries']});
  await replaceFiles(page, MIXED_FILES.slice(0, 3));
  await page.getByText("Couldn't read the folder").waitFor();
  await captureScreen('import-error');

  await setDeviceState(page, {failingCalls: [], permissionStatus: 'limited'});
  await tapButton(page, 'Check again');
  await tapButton(page, 'Import');
  await page.getByText('Import failed').waitFor();
  await captureScreen('import-failed');

  await tapButton(page, 'Try again');
  await page.getByText('files found').waitFor();
  await captureScreen('import-limited');
});

test('Read In on Android', async ({page, openApp, captureScreen}) => {
  await openApp(ROUTE, {devicePlatform: 'android'});
  await tapButton(page, 'Choose folder');
  await tapButton(page, 'DCIM/Camera');
  await page.getByText("Can't use that folder").waitFor();
  await captureScreen('import-android-refused');

  await tapButton(page, 'Choose folder');
  await tapButton(page, 'Documents/Vitrine');
  await tapButton(page, 'Import');
  await captureScreen('import-android-confirmation');

  await setDeviceState(page, {stalledCalls: ['deleteFile']});
  await tapButton(page, 'Import and remove');
  await tapButton(page, 'Stop');
  await setDeviceState(page, {stalledCalls: []});
  await page.getByText('Import stopped').waitFor();
  await captureScreen('import-stopped');
});
