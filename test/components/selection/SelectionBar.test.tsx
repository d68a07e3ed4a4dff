import {act, screen} from 'expo-router/testing-library';

import {advanceTime, pressButton} from '@/test/support/renderApp';
import {selectAssets} from '@/test/support/selectAssets';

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

  it.each([
    ['ios', ['Delete'], '1 item moved to Recently Deleted'],
    ['android', ['Delete', 'Delete permanently'], '1 item permanently deleted'],
  ])(
    'reports the result on %s',
    async (platform, buttonNames, expectedText) => {
      await selectAssets(['a'], {platform});

      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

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
