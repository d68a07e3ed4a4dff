import {act, fireEvent, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';

function renderAlbums(options) {
  return renderApp({
    url: '/albums',
    assets: [
      createRawAsset({id: 'a', isFavorite: true}),
      createRawAsset({id: 'b'}),
    ],
    albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['a', 'b']}],
    ...options,
  });
}

async function enterAlbumTitle(title) {
  await pressButton('New album');
  await fireEvent.changeText(screen.getByLabelText('Album name'), title);
}

describe('Albums', () => {
  it.each(['Trip, 2 items', 'Favorites, 1 item'])('lists %p', async name => {
    await renderAlbums();

    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  });

  it('creates an album with the trimmed title', async () => {
    await renderAlbums();
    await enterAlbumTitle('  Shop ');

    await pressButton('Create album');

    expect(
      await screen.findByRole('button', {name: 'Shop, 0 items'}),
    ).toBeOnTheScreen();
  });

  it('creates one album when the form is submitted twice', async () => {
    const {device} = await renderAlbums({stalledCalls: ['createAlbum']});
    await enterAlbumTitle('Shop');

    await fireEvent(screen.getByLabelText('Album name'), 'submitEditing');
    await fireEvent(screen.getByLabelText('Album name'), 'submitEditing');
    await act(() => device.state.setState({stalledCalls: []}));
    await advanceTime(0);

    expect(device.mediaStore.albums.map(album => album.title)).toEqual([
      'Trip',
      'Shop',
    ]);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['Trip', 'You already have an album with this name.'],
  ])('refuses the title %p', async (title, expectedError) => {
    await renderAlbums();
    await enterAlbumTitle(title);

    await pressButton('Create album');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('closes the form on system back', async () => {
    const {device} = await renderAlbums();
    await pressButton('New album');

    await pressSystemBack(device);

    expect(screen.queryByLabelText('Album name')).toBeNull();
  });

  it('offers full access under limited access on iOS', async () => {
    await renderAlbums({permissionStatus: 'limited'});

    await pressButton('Allow full access');

    expect(
      await screen.findByRole('button', {name: 'Trip, 2 items'}),
    ).toBeOnTheScreen();
  });

  it('counts only the accessible assets under limited access on Android', async () => {
    await renderAlbums({
      permissionStatus: 'limited',
      platform: 'android',
      limitedAssetIds: ['b'],
    });

    expect(
      await screen.findByRole('button', {name: 'Trip, 1 item'}),
    ).toBeOnTheScreen();
  });

  it('explains that limited access hides albums on Android', async () => {
    await renderAlbums({
      albums: [{id: 'trip', title: 'Trip', kind: 'user', assetIds: ['b']}],
      permissionStatus: 'limited',
      platform: 'android',
      limitedAssetIds: ['a'],
    });

    expect(await screen.findByText('No albums to show')).toBeOnTheScreen();
  });

  it('does not list the albums for a favorite in Preview', async () => {
    const {services} = await renderAlbums();
    await pressButton('Trip, 2 items');
    await fireEvent.press(await screen.findByTestId('thumbnail-b'));
    await advanceTime(1_000);
    const listAlbums = jest.spyOn(services.albumLibrary, 'listAlbums');

    await pressButton('Favorite');
    await advanceTime(1_000);

    expect(listAlbums).not.toHaveBeenCalled();
  });

  it('loads on Retry after a failure', async () => {
    const {device} = await renderAlbums({failingCalls: ['listAlbums']});
    await screen.findByRole('button', {name: 'Retry'});
    device.state.setState({failingCalls: []});

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', {name: 'Trip, 2 items'}),
    ).toBeOnTheScreen();
  });
});
