import {act, screen} from 'expo-router/testing-library';
import {AccessibilityInfo} from 'react-native';

import {
  createImportFiles,
  listSourcePaths,
} from '@/test/support/import/importFixture';
import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';

function renderImport(paths, options) {
  return renderApp({
    url: '/settings/import',
    importFiles: createImportFiles(paths),
    ...options,
  });
}

async function resumeCalls(device) {
  await act(() => device.state.setState({stalledCalls: []}));
  await advanceTime(200);
}

describe('Read In', () => {
  it('explains how to copy files when the directory is empty', async () => {
    await renderImport([]);

    expect(
      await screen.findByText('Drag files onto Vitrine'),
    ).toBeOnTheScreen();
  });

  it('lists files that arrived, on Check again', async () => {
    const {device} = await renderImport([]);
    device.importFiles = createImportFiles(['a.jpg', 'b.txt']);

    await pressButton('Check again');

    expect(await screen.findByText('2 files found')).toBeOnTheScreen();
  });

  it('mounts one page of a long list', async () => {
    await renderImport(
      Array.from({length: 1_000}, (_, index) => `${index + 1}.txt`),
    );

    await pressButton('Other files, next page');

    expect(screen.getByText('11–20 of 1,000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\d+\.txt$/)).toHaveLength(10);
  });

  it('refuses 33 nested directories', async () => {
    await renderImport([`${'a/'.repeat(33)}a.jpg`]);

    expect(
      await screen.findByText('Too many nested folders'),
    ).toBeOnTheScreen();
  });

  it('reports a directory that cannot be read', async () => {
    await renderImport([], {failingCalls: ['listEntries']});

    expect(
      await screen.findByText("Couldn't read the folder"),
    ).toBeOnTheScreen();
  });

  it('offers Open Settings instead of Import under limited access', async () => {
    await renderImport(['a.jpg'], {permissionStatus: 'limited'});
    await screen.findByText('1 file found');

    expect(
      screen.getByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
  });

  it('gives the reason for a failed file', async () => {
    await renderImport([], {importFiles: [{path: 'a.jpg', uri: 'data:,'}]});

    await pressButton('Import');

    expect(
      await screen.findByText('The file is empty. Left in the folder.'),
    ).toBeOnTheScreen();
  });

  it('finishes the job, with a toast, after its screen is closed', async () => {
    const {device} = await renderImport(['a.jpg', 'b.jpg'], {
      stalledCalls: ['stageFile'],
    });
    await pressButton('Import');
    await pressButton('Back');

    await resumeCalls(device);

    expect(await screen.findByText('2 items imported')).toBeOnTheScreen();
  });

  it('keeps the result of a job that ended while its screen was closed', async () => {
    const {device} = await renderImport(['a.jpg'], {
      stalledCalls: ['stageFile'],
    });
    await pressButton('Import');
    await pressButton('Back');
    await resumeCalls(device);

    await pressButton('Read In');

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  });

  it('lists new files, not the earlier result, when it is opened again', async () => {
    const {device} = await renderImport(['a.jpg']);
    await pressButton('Import');
    await screen.findByText('Import finished');
    await pressButton('Back');
    device.importFiles = createImportFiles(['b.jpg', 'c.jpg']);

    await pressButton('Read In');

    expect(await screen.findByText('2 files found')).toBeOnTheScreen();
  });

  it('blocks the second tap of a double tap on Import', async () => {
    await renderImport(['a.jpg'], {stalledCalls: ['stageFile']});
    await advanceTime(1_000);

    await pressButton('Import');

    expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  });

  it('announces the result to a screen reader', async () => {
    await renderImport(['a.jpg']);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Import');
    await screen.findByText('Import finished');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Import finished',
    );
  });

  it('reports that photo access changed during the job', async () => {
    const {device} = await renderImport(['Shop/a.jpg'], {
      stalledCalls: ['stageFile'],
    });
    await pressButton('Import');

    device.state.setState({permissionStatus: 'limited'});
    await resumeCalls(device);

    expect(
      await screen.findByText(
        'Photo access changed during the import. 1 file stayed in the shared folder.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Read In on Android', () => {
  it('refuses a camera directory', async () => {
    const {device} = await renderImport(['a.jpg'], {platform: 'android'});
    device.showPrompt.mockResolvedValue('DCIM/Camera');

    await pressButton('Choose folder');

    expect(await screen.findByText("Can't use that folder")).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
  });

  it('removes no file before the confirmation', async () => {
    const {device} = await renderImport(['a.jpg'], {platform: 'android'});
    await pressButton('Choose folder');

    await pressButton('Import');
    await advanceTime(200);

    expect(listSourcePaths(device)).toEqual(['a.jpg']);
  });

  it('imports and removes the files after the confirmation', async () => {
    const {device} = await renderImport(['a.jpg'], {platform: 'android'});
    await pressButton('Choose folder');
    await pressButton('Import');

    await pressButton('Import and remove');
    await screen.findByText('Import finished');

    expect(listSourcePaths(device)).toEqual([]);
  });

  it('restores the picked directory after a relaunch', async () => {
    const {device} = await renderImport([], {platform: 'android'});
    await pressButton('Choose folder');
    await screen.unmount();

    await renderApp({url: '/settings/import', device});

    expect(await screen.findByText('Documents/Vitrine')).toBeOnTheScreen();
  });
});
