import {act, fireEvent, screen} from 'expo-router/testing-library';

import {
  confirmStart,
  listPageIds,
  renderSettings,
} from '@/test/support/lockScreens';
import {advanceTime, pressButton} from '@/test/support/renderApp';

async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', {name}));
}

function getScrollViewAround(text) {
  let element = screen.getByText(text);
  while (element.type !== 'RCTScrollView') {
    element = element.parent;
  }
  return element;
}

describe('Start', () => {
  it.each([
    'Visitors see only these 2 items',
    'To unlock, hold a corner for 3 s',
    'Restarting Vitrine ends the lock',
  ])('states "%s"', async statement => {
    await renderSettings();

    await pressButton('Start Kiosk');

    expect(screen.getByText(statement)).toBeOnTheScreen();
  });

  it.each([
    ['ios', 'Set up Guided Access', /open Accessibility/],
    ['android', 'Set up screen pinning', /App pinning/],
  ])('on %s links to "%s"', async (platform, linkLabel, instruction) => {
    await renderSettings({platform});
    await pressButton('Start Kiosk');

    await pressButton(linkLabel);

    expect(screen.getByText(instruction)).toBeOnTheScreen();
  });

  it("gives the help sheet its own scroll view, without Start's offset", async () => {
    await renderSettings();
    await pressButton('Start Kiosk');
    const startScrollView = getScrollViewAround(/hold a corner/);

    await pressButton('Set up Guided Access');
    await advanceTime(1_000);

    expect(startScrollView).not.toBeOnTheScreen();
  });

  it('lets the owner change the source', async () => {
    await renderSettings({settings: {source: {kind: 'unset'}}});
    await pressButton('Start Exhibition');

    await pressButton(/^On display, Whole library/);
    await selectOption('Shop');
    await confirmStart();

    expect(listPageIds()).toEqual(['a', 'b']);
  });

  it.each(['listAssetPage', 'listAlbumAssetIds'])(
    'is disabled until %s resolves',
    async methodName => {
      const {device} = await renderSettings({stalledCalls: [methodName]});
      await pressButton('Start Kiosk');
      expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();

      await act(() => device.state.setState({stalledCalls: []}));
      await advanceTime(0);

      expect(screen.getByRole('button', {name: 'Start'})).toBeEnabled();
    },
  );

  it.each(['listAssetPage', 'listAlbumAssetIds'])(
    'offers Retry after %s rejects',
    async methodName => {
      const {device} = await renderSettings({failingCalls: [methodName]});
      await pressButton('Start Kiosk');
      device.state.setState({failingCalls: []});

      await pressButton('Retry');

      expect(await screen.findByRole('button', {name: 'Start'})).toBeEnabled();
    },
  );

  it('asks for full access if limited access hides the source album', async () => {
    await renderSettings({permissionStatus: 'limited'});

    expect(screen.getByText('Albums need full photo access')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Start Kiosk'})).toBeDisabled();
  });

  it.each([
    ['empty', [{id: 'shop', title: 'Shop', kind: 'user', assetIds: []}]],
    ['deleted', []],
  ])('is disabled if the source album is %s', async (_condition, albums) => {
    await renderSettings({albums});

    expect(screen.getByText('Album is empty')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Start Kiosk'})).toBeDisabled();
    expect(
      screen.getByRole('button', {name: 'Start Exhibition'}),
    ).toBeDisabled();
  });
});
