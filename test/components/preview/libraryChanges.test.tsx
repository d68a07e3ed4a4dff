import {act, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {
  createRecords,
  getCurrentAssetId,
  renderPreview,
  SETTLE_DURATION_MS,
} from '@/test/support/preview';
import {advanceTime, pressButton} from '@/test/support/renderApp';

async function deleteCurrentAsset() {
  await pressButton('Delete');
  await advanceTime(SETTLE_DURATION_MS);
}

describe('Delete', () => {
  it('shows C and then D when deleting twice from B', async () => {
    await renderPreview('B');

    await deleteCurrentAsset();
    const firstAssetId = getCurrentAssetId();
    await deleteCurrentAsset();

    expect([firstAssetId, getCurrentAssetId()]).toEqual(['C', 'D']);
  });

  it('shows the previous asset after deleting the last', async () => {
    await renderPreview('D');

    await deleteCurrentAsset();

    expect(getCurrentAssetId()).toBe('C');
  });

  it('stays on the asset without an error if the user refuses', async () => {
    const {device} = await renderPreview('B');
    device.showPrompt.mockResolvedValue("Don't Allow");

    await deleteCurrentAsset();

    expect(getCurrentAssetId()).toBe('B');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('closes Preview after deleting the only asset', async () => {
    await renderPreview('A', {assets: createRecords('A')});

    await deleteCurrentAsset();

    expect(screen.getByRole('tab', {name: 'Calendar'})).toBeSelected();
  });
});

describe('Favorite', () => {
  it('shows its button as selected', async () => {
    await renderPreview('B');

    await pressButton('Favorite');

    expect(
      await screen.findByRole('button', {name: 'Favorite', selected: true}),
    ).toBeOnTheScreen();
  });

  it('marks the current asset in the library', async () => {
    const {device} = await renderPreview('B');

    await pressButton('Favorite');

    expect(device.mediaStore.getRecord('B').isFavorite).toBe(true);
  });

  it('reports a failure', async () => {
    await renderPreview('B', {failingCalls: ['setFavorite']});

    await pressButton('Favorite');

    expect(
      await screen.findByText("Couldn't update Favorites"),
    ).toBeOnTheScreen();
  });
});

describe('a change made elsewhere', () => {
  it('keeps the same asset when a new photo arrives', async () => {
    const {device} = await renderPreview('B');

    device.mediaStore.addRecord(
      createRawAsset({id: 'N', date: '2026-06-28T09:00:00'}),
    );

    expect(await screen.findByText(/3 of 5/)).toBeOnTheScreen();
    expect(getCurrentAssetId()).toBe('B');
  });

  it('shows the next surviving asset when several are deleted', async () => {
    const {device} = await renderPreview('B');

    device.mediaStore.removeRecords(['B', 'C']);

    expect(await screen.findByTestId('page-D')).toBeOnTheScreen();
  });

  it('closes Preview if its only asset was deleted under the Editor', async () => {
    const {device} = await renderPreview('A', {assets: createRecords('A')});
    await pressButton('Edit');
    device.mediaStore.removeRecords(['A']);

    await pressButton('Go back');

    expect(await screen.findByRole('tab', {name: 'Calendar'})).toBeSelected();
  });

  it('stops showing the photo when access is revoked', async () => {
    const {device} = await renderPreview('B');

    await act(() =>
      device.state.setState({isForeground: false, permissionStatus: 'denied'}),
    );
    await act(() => device.state.setState({isForeground: true}));

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
    expect(getCurrentAssetId()).toBeUndefined();
  });
});
