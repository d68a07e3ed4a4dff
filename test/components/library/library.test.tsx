import {act, fireEvent, screen} from 'expo-router/testing-library';
import {Dimensions} from 'react-native';

import {createRawAsset} from '@/test/support/createAsset';
import {createRawGridAssets} from '@/test/support/createGridAssets';
import {listThumbnailIds} from '@/test/support/gridQueries';
import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';

const PHOTO = createRawAsset({id: 'photo', date: '2026-06-26T07:42:00'});
const VIDEO = createRawAsset({
  id: 'video',
  date: '2026-05-02T09:00:00',
  mediaType: 'video',
  durationMs: 24_000,
});

function renderLibrary(options) {
  return renderApp({url: '/library', assets: [PHOTO, VIDEO], ...options});
}

async function resizeWindow(width) {
  const size = {...Dimensions.get('window'), width};
  await act(() => Dimensions.set({window: size, screen: size}));
}

function getFirstRowLength() {
  return screen.getByTestId('thumbnail-a0').parent.children.length;
}

describe('thumbnails', () => {
  it('labels each with its type, date and time', async () => {
    await renderLibrary();

    expect(screen.getByTestId('thumbnail-photo')).toHaveAccessibleName(
      'Photo, June 26, 2026, 7:42 AM',
    );
  });

  it('shows the duration of a video', async () => {
    await renderLibrary();

    expect(screen.getByTestId('thumbnail-video')).toHaveTextContent('0:24');
  });

  it('marks an asset that is only in the cloud', async () => {
    await renderLibrary({assets: [{...PHOTO, isCloudOnly: true}]});

    expect(screen.getByHintText('Stored in the cloud')).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 2],
  ])(
    'with isOnline=%p, requests a cloud-only asset in %d sizes',
    async (isOnline, expectedCount) => {
      await renderLibrary({assets: [{...PHOTO, isCloudOnly: true}], isOnline});

      const images = screen
        .getByTestId('thumbnail-photo')
        .queryAll(element => 'recyclingKey' in element.props);
      expect(images).toHaveLength(expectedCount);
    },
  );

  it('follows limited access from 3 to 5 to 4 assets', async () => {
    const {device} = await renderLibrary({
      assets: createRawGridAssets({'2026-06-26': 150}),
      permissionStatus: 'limited',
    });
    const assetCounts = [listThumbnailIds().length];

    for (const choice of ['Add 2 Photos', 'Remove 1 Photo']) {
      device.showPrompt.mockResolvedValue(choice);
      await pressButton('Manage selection');
      await advanceTime(1_000);
      assetCounts.push(listThumbnailIds().length);
    }

    expect(assetCounts).toEqual([3, 5, 4]);
  });
});

describe('filter chips', () => {
  it('restores the filter after a relaunch', async () => {
    const {device} = await renderLibrary();
    await pressButton('Videos');
    await screen.unmount();

    await renderLibrary({device});

    expect(listThumbnailIds()).toEqual(['video']);
  });

  it('ignores a late layout event of a row that the filter removed', async () => {
    await renderLibrary();
    const layoutHandlers = screen
      .getByTestId('asset-grid')
      .queryAll(element => 'onLayout' in element.props)
      .map(element => element.props.onLayout);
    await pressButton('Videos');

    const event = {nativeEvent: {layout: {width: 390, height: 100}}};
    await act(() => layoutHandlers.forEach(onLayout => onLayout(event)));

    expect(listThumbnailIds()).toEqual(['video']);
  });

  it('offers no Live filter on Android', async () => {
    await renderLibrary({platform: 'android'});

    expect(screen.queryByRole('button', {name: 'Live'})).toBeNull();
  });

  it('offers to clear a filter that matches nothing', async () => {
    await renderLibrary();
    await pressButton('Screenshots');

    await pressButton('Show all items');

    expect(listThumbnailIds()).toEqual(['photo', 'video']);
  });
});

describe('columns', () => {
  beforeEach(async () => {
    await resizeWindow(390);
    await renderLibrary({assets: createRawGridAssets({'2026-06-26': 12})});
    await pressButton('Thumbnail size');
    await pressButton('Increase columns');
    await pressButton('Close');
  });

  it('changes without a gesture', () => {
    expect(getFirstRowLength()).toBe(4);
  });

  it('shows 3 in a narrow window', async () => {
    await resizeWindow(320);

    expect(getFirstRowLength()).toBe(3);
  });

  it('keeps the stored count through a narrow window', async () => {
    await resizeWindow(320);
    await resizeWindow(390);

    expect(getFirstRowLength()).toBe(4);
  });

  it('has a separate count in a wide window', async () => {
    await resizeWindow(1_180);

    expect(getFirstRowLength()).toBe(6);
  });
});

describe('date index', () => {
  it('steps to the previous month for a screen reader', async () => {
    await renderLibrary();
    const dateIndex = screen.getByRole('adjustable', {name: 'Date index'});

    await fireEvent(dateIndex, 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(dateIndex).toHaveAccessibilityValue({text: 'May 2, 2026'});
  });
});

describe('load states', () => {
  it('shows a skeleton until the first page arrives', async () => {
    await renderLibrary({stalledCalls: ['listNewestAssets']});

    expect(
      screen.getByRole('progressbar', {name: 'Loading photos'}),
    ).toBeOnTheScreen();
  });

  it('withholds the count of a day that may be incomplete', async () => {
    await renderLibrary({assets: [PHOTO], stalledCalls: ['listAssetPage']});

    expect(listThumbnailIds()).toEqual(['photo']);
    expect(screen.queryByLabelText('1 item')).toBeNull();
  });

  it('does not call a filter empty while assets are loading', async () => {
    await renderLibrary({stalledCalls: ['listAssetPage']});

    await pressButton('Screenshots');

    expect(screen.queryByText('No screenshots')).toBeNull();
  });

  it('explains an empty library', async () => {
    await renderLibrary({assets: []});

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it('offers to choose photos when limited access includes none', async () => {
    await renderLibrary({permissionStatus: 'limited', limitedAssetIds: []});

    await pressButton('Choose photos');
    await advanceTime(1_000);

    expect(listThumbnailIds()).toEqual(['photo', 'video']);
  });

  it('loads again on Retry', async () => {
    const {device} = await renderLibrary({failingCalls: ['listNewestAssets']});
    device.state.setState({failingCalls: []});

    await pressButton('Retry');

    expect(await screen.findByTestId('thumbnail-photo')).toBeOnTheScreen();
  });
});
