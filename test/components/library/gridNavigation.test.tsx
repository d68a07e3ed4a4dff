import {router} from 'expo-router';
import {act, fireEvent, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {createRawGridAssets} from '@/test/support/createGridAssets';
import {listThumbnailIds, pressThumbnail} from '@/test/support/gridQueries';
import {SETTLE_DURATION_MS} from '@/test/support/preview';
import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';

const ASSETS = [
  ...createRawGridAssets({'2026-06-26': 2, '2026-06-25': 1}),
  createRawAsset({id: 'video', date: '2026-06-20T09:00', mediaType: 'video'}),
];

async function pressTab(name) {
  await fireEvent.press(screen.getByRole('tab', {name}));
}

/** Both presses arrive before the next render. */
async function pressTwice(element) {
  await act(() => {
    element.props.onClick();
    element.props.onClick();
  });
}

describe('opening a day', () => {
  async function openDayUnderVideosFilter() {
    await renderApp({url: '/library', assets: ASSETS});
    await pressButton('Videos');
    await pressTab('Calendar');
    await fireEvent(screen.getByTestId('calendar-body'), 'layout', {
      nativeEvent: {layout: {width: 390, height: 600}},
    });
    await pressButton('June 26, 2026, 2 items');
  }

  it('shows all of its assets, whatever the filter was', async () => {
    await openDayUnderVideosFilter();

    expect(listThumbnailIds()).toEqual(['a0', 'a1']);
  });

  it('shows it among the other days once the chip is removed', async () => {
    await openDayUnderVideosFilter();

    await pressButton('Remove date filter, June 26, 2026');
    await advanceTime(100);

    expect(listThumbnailIds()).toEqual(['a0', 'a1', 'a2', 'video']);
  });

  it('starts the next day at All again', async () => {
    await openDayUnderVideosFilter();
    await pressButton('Screenshots');
    await pressTab('Calendar');

    await pressButton('June 25, 2026, 1 item');

    expect(listThumbnailIds()).toEqual(['a2']);
  });

  it('closes Preview and the grid below it', async () => {
    await renderApp({assets: ASSETS});
    await pressButton('Latest');
    await pressThumbnail('a2');
    await advanceTime(SETTLE_DURATION_MS);
    await pressButton('Info');

    await pressButton('Show this day');

    expect(listThumbnailIds()).toEqual(['a2']);
    expect(router.canDismiss()).toBe(false);
  });
});

describe('the grid route', () => {
  it('applies the stored filter to Latest', async () => {
    await renderApp({url: '/library', assets: ASSETS});
    await pressButton('Videos');
    await pressTab('Calendar');

    await pressButton('Latest');

    expect(listThumbnailIds()).toEqual(['video']);
  });

  it('stores the filter that is chosen in Latest', async () => {
    await renderApp({assets: ASSETS});
    await pressButton('Latest');

    await pressButton('Videos');
    await pressButton('Back');
    await pressTab('Library');

    expect(listThumbnailIds()).toEqual(['video']);
  });

  it('starts an album at All', async () => {
    const album = {
      id: 'trip',
      title: 'Trip',
      kind: 'user',
      assetIds: ['a0', 'a2'],
    };
    await renderApp({url: '/library', assets: ASSETS, albums: [album]});
    await pressButton('Videos');
    await pressTab('Albums');

    await pressButton(/^Trip/);

    expect(await screen.findByText('2 items')).toBeOnTheScreen();
    expect(listThumbnailIds()).toEqual(['a0', 'a2']);
  });

  it('withholds the item count while assets are loading', async () => {
    await renderApp({assets: ASSETS, stalledCalls: ['listAssetPage']});

    await pressButton('Latest');

    expect(screen.queryByText('4 items')).toBeNull();
  });
});

describe('the current scope', () => {
  it('follows the filter of the Library', async () => {
    await renderApp({url: '/library', assets: ASSETS});

    await pressButton('Videos');
    await pressTab('Settings');

    expect(screen.getByText(/Videos in Library/)).toBeOnTheScreen();
  });
});

describe('an empty grid', () => {
  it('leads from an album to the Library', async () => {
    const album = {id: 'trip', title: 'Trip', kind: 'user', assetIds: []};
    await renderApp({url: '/albums', assets: ASSETS, albums: [album]});
    await pressButton(/^Trip/);

    await pressButton('Open Library');

    expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
  });

  it('leads from the Library to Read In, with Settings below it', async () => {
    await renderApp({url: '/library'});

    await pressButton('Import files');
    await act(() => router.back());

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('opens one grid', async () => {
    await renderApp({assets: ASSETS});

    await pressTwice(screen.getByRole('button', {name: 'Latest'}));
    await act(() => router.back());

    expect(router.canDismiss()).toBe(false);
  });

  it('opens one Preview', async () => {
    await renderApp({url: '/library', assets: ASSETS});

    await pressTwice(screen.getByTestId('thumbnail-a0'));
    await act(() => router.back());

    expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
  });
});
