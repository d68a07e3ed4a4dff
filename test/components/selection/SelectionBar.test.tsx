import {act, fireEvent, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';

async function selectAssets(assetIds, options) {
  const {device} = await renderApp({
    url: '/library',
    assets: ['a', 'b', 'cloud'].map(id =>
      createRawAsset({id, isCloudOnly: id === 'cloud'}),
    ),
    albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['a']}],
    ...options,
  });
  await pressButton('Select');
  for (const assetId of assetIds) {
    await fireEvent.press(await screen.findByTestId(`thumbnail-${assetId}`));
  }
  return device;
}

describe('a selection that is deleted elsewhere', () => {
  it.each(['Add to album', 'Delete'])(
    'closes the %p sheet',
    async buttonName => {
      const device = await selectAssets(['b'], {platform: 'android'});
      await pressButton(buttonName);

      await act(() => device.mediaStore.removeRecords(['b']));
      await advanceTime(1_000);

      expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
    },
  );
});

describe('Add to album', () => {
  it('says how many members were skipped', async () => {
    await selectAssets(['a', 'b']);

    await pressButton('Add to album');
    await pressButton('Trip, 1 item');

    expect(
      await screen.findByText(
        'Added 1 item to “Trip”, skipped 1 already there',
      ),
    ).toBeOnTheScreen();
  });

  it('adds to a new album', async () => {
    const device = await selectAssets(['b']);
    await pressButton('Add to album');
    await pressButton('New album');
    await fireEvent.changeText(screen.getByLabelText('Album name'), 'Shop');

    await pressButton('Create album');
    await advanceTime(0);

    expect(device.mediaStore.albums[1]).toMatchObject({
      title: 'Shop',
      assetIds: ['b'],
    });
  });

  it('says that Android moves the files', async () => {
    await selectAssets(['b'], {platform: 'android'});

    await pressButton('Add to album');

    expect(
      await screen.findByText(
        'Albums are folders here, so adding moves the files.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows that an addition is pending', async () => {
    await selectAssets(['b'], {stalledCalls: ['addAssetsToAlbum']});

    await pressButton('Add to album');
    await pressButton('Trip, 1 item');

    expect(await screen.findByText('Adding 1 item…')).toBeOnTheScreen();
  });

  it('keeps the tab bar from a second tap while the sheet closes', async () => {
    await selectAssets(['b']);
    await pressButton('Add to album');

    await pressButton('Trip, 1 item');
    await advanceTime(100);

    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('ends the selection once the sheet has closed', async () => {
    await selectAssets(['b']);
    await pressButton('Add to album');

    await pressButton('Trip, 1 item');

    expect(await screen.findByRole('tab', {name: 'Library'})).toBeSelected();
  });

  it('keeps the selection when limited access becomes full access', async () => {
    const device = await selectAssets(['b'], {permissionStatus: 'limited'});
    await pressButton('Add to album');
    device.state.setState({stalledCalls: ['listNewestAssets']});

    await pressButton('Allow full access');
    await act(() => device.state.setState({stalledCalls: []}));
    await pressButton('Trip, 1 item');

    expect(await screen.findByText('Added 1 item to “Trip”')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    await selectAssets(['b'], {failingCalls: ['addAssetsToAlbum']});

    await pressButton('Add to album');
    await pressButton('Trip, 1 item');

    expect(await screen.findByText("Couldn't add to album")).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('deletes exactly the selection', async () => {
    const device = await selectAssets(['a', 'cloud']);

    await pressButton('Delete');
    await advanceTime(0);

    expect(device.mediaStore.listRecords().map(record => record.id)).toEqual([
      'b',
    ]);
  });

  it('keeps the selection when the system confirmation is refused', async () => {
    const device = await selectAssets(['a', 'b']);
    device.showPrompt.mockResolvedValue("Don't Allow");

    await pressButton('Delete');
    await advanceTime(0);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('warns before a permanent deletion on Android', async () => {
    const device = await selectAssets(['a'], {platform: 'android'});

    await pressButton('Delete');

    expect(
      screen.getByRole('button', {name: 'Delete permanently'}),
    ).toBeOnTheScreen();
    expect(device.showPrompt).not.toHaveBeenCalled();
  });
});

describe('Share', () => {
  it('passes every selected file to the share sheet', async () => {
    const device = await selectAssets(['a', 'cloud']);

    await pressButton('Share');
    await advanceTime(1_000);

    expect(device.showPrompt.mock.lastCall[0].message).toBe('cloud.jpg\na.jpg');
  });

  it('shows progress while an original downloads', async () => {
    await selectAssets(['a', 'cloud']);

    await pressButton('Share');
    await advanceTime(500);

    expect(screen.getByText('0 of 2 ready')).toBeOnTheScreen();
  });

  it('shows no share sheet after a cancellation', async () => {
    const device = await selectAssets(['cloud']);
    await pressButton('Share');
    await advanceTime(500);

    await pressButton('Cancel');
    await advanceTime(1_000);

    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  it('can be cancelled while local files are copied', async () => {
    const device = await selectAssets(['a'], {
      stalledCalls: ['createSharedCopy'],
    });
    await pressButton('Share');
    await advanceTime(500);

    await pressButton('Cancel');
    device.state.setState({stalledCalls: []});
    await advanceTime(1_000);

    expect(device.showPrompt).not.toHaveBeenCalled();
  });

  it('shares nothing when one download fails', async () => {
    const device = await selectAssets(['a', 'cloud'], {isOnline: false});

    await pressButton('Share');
    await advanceTime(1_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't share/);
    expect(device.showPrompt).not.toHaveBeenCalled();
  });
});
