import {fireEvent, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {pressButton, renderApp} from '@/test/support/renderApp';

const RECORDS = [
  createRawAsset({id: 'a', date: '2026-06-28T09:00'}),
  createRawAsset({id: 'b', date: '2026-06-27T09:00'}),
  createRawAsset({id: 'old', date: '2026-05-01T09:00'}),
];

function renderWidgetHelp(options) {
  return renderApp({url: '/settings/widget', assets: RECORDS, ...options});
}

function queryTiles() {
  return screen.queryAllByRole('button', {name: /^Photo, /});
}

describe('widget help', () => {
  it('shows the assets of the last 3 days', async () => {
    await renderWidgetHelp();

    expect(queryTiles()).toHaveLength(2);
  });

  it('shows only the newest asset in the small size', async () => {
    await renderWidgetHelp();

    await fireEvent.press(screen.getByRole('radio', {name: 'Small'}));

    expect(screen.getByRole('button', {name: /^Photo, /})).toHaveAccessibleName(
      /June 28/,
    );
  });

  it('shows "No recent photos" when every asset is older', async () => {
    await renderWidgetHelp({now: '2026-08-01T12:00'});

    expect(screen.getByText('No recent photos')).toBeOnTheScreen();
  });

  it('withholds "No recent photos" while the library loads', async () => {
    await renderWidgetHelp({stalledCalls: ['listNewestAssets']});

    expect(screen.getByText('Add the widget')).toBeOnTheScreen();
    expect(screen.queryByText('No recent photos')).not.toBeOnTheScreen();
  });

  it("opens a tile's asset in Preview", async () => {
    await renderWidgetHelp();

    await pressButton(/June 27/);

    expect(await screen.findByTestId('page-b')).toBeOnTheScreen();
  });

  it('redirects to Settings on Android', async () => {
    await renderWidgetHelp({platform: 'android'});

    expect(screen).toHavePathname('/settings');
  });
});
