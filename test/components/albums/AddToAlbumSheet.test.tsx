import {act, fireEvent, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {advanceTime, pressButton} from '@/test/support/renderApp';
import {selectAssets} from '@/test/support/selectAssets';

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

  it('offers no smart album', async () => {
    await selectAssets(['b'], {
      assets: [createRawAsset({id: 'b', isFavorite: true})],
    });

    await pressButton('Add to album');
    await screen.findByText('Trip');

    expect(screen.queryByText('Favorites')).toBeNull();
  });

  it('says that Android moves the files', async () => {
    await selectAssets(['b'], {platform: 'android'});

    await pressButton('Add to album');

    expect(
      await screen.findByText('Albums are folders here, so this moves files.'),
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
