import {act, fireEvent, screen} from 'expo-router/testing-library';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createRawAsset} from '@/test/support/createAsset';
import {createRawAssetsAt, MUNICH, ROME} from '@/test/support/mapFixtures';
import {advanceTime, pressButton} from '@/test/support/renderApp';
import {
  emitCameraEvent,
  getPinLabels,
  renderMap,
} from '@/test/support/renderMap';

/** 44 px apart at zoom 10, where the map opens. */
const NEIGHBORS = createRawAssetsAt([MUNICH, [48.137, 11.605]]);
const ZERO_COORDINATE_ASSETS = createRawAssetsAt([
  [0, 0],
  [null, null],
  [0, 32.5],
  [51.48, 0],
]);

function setHeight(element, height) {
  return fireEvent(element, 'layout', {
    nativeEvent: {layout: {width: 390, height}},
  });
}

describe('map pins', () => {
  it('opens on the located assets', async () => {
    await renderMap({assets: ZERO_COORDINATE_ASSETS});

    expect(screen.getByText('2 items in this area')).toBeOnTheScreen();
  });

  it('counts the assets without a location', async () => {
    await renderMap({assets: ZERO_COORDINATE_ASSETS});

    expect(screen.getByText('2 items without location')).toBeOnTheScreen();
  });

  it('reclusters when the map becomes idle', async () => {
    await renderMap({assets: NEIGHBORS});

    await emitCameraEvent('idle', MUNICH, 11);

    expect(getPinLabels()).toEqual(['1 item', '1 item']);
  });

  it('does not recluster while the camera moves', async () => {
    await renderMap({assets: NEIGHBORS});

    await emitCameraEvent('cameraChange', MUNICH, 11);

    expect(getPinLabels()).toEqual(['2 items']);
  });

  it('reclusters after a movement that ends without an idle event', async () => {
    await renderMap({assets: NEIGHBORS});

    await emitCameraEvent('cameraChange', MUNICH, 11);
    await advanceTime(200);

    expect(getPinLabels()).toEqual(['1 item', '1 item']);
  });

  it('zooms in with a button', async () => {
    await renderMap({assets: NEIGHBORS});

    await pressButton('Zoom in');

    expect(getPinLabels()).toEqual(['1 item', '1 item']);
  });

  it('disables Show all in an area without assets', async () => {
    await renderMap({assets: NEIGHBORS});

    await emitCameraEvent('idle', ROME, 10);

    expect(screen.getByRole('button', {name: 'Show all'})).toBeDisabled();
  });

  it('keeps the height of a wrapped count that the smaller map changes', async () => {
    await renderMap({assets: createRawAssetsAt([MUNICH, ROME])});
    await setHeight(screen.getByText('2 items in this area'), 82);

    await setHeight(screen.getByTestId('map-area'), 200);

    expect(screen.getByText('No items in this area')).toHaveStyle({
      minHeight: 82,
    });
  });

  it('resets the height of a wrapped count when the camera moves', async () => {
    await renderMap({assets: NEIGHBORS});
    await setHeight(screen.getByText('2 items in this area'), 82);

    await emitCameraEvent('idle', ROME, 10);

    expect(screen.getByText('No items in this area')).toHaveStyle({
      minHeight: 0,
    });
  });

  it('opens nothing when the system cancels a drag of the sheet', async () => {
    await renderMap({assets: NEIGHBORS});

    await act(() =>
      fireGestureHandler(getByGestureTestId('summary-drag'), [
        {state: State.ACTIVE, translationY: -100},
        {state: State.CANCELLED, translationY: -100},
      ]),
    );
    await advanceTime(0);

    expect(screen.queryByText('This area')).not.toBeOnTheScreen();
  });

  it('fits the map to every location, even one with few assets', async () => {
    const coordinates = Array(1_000).fill(MUNICH);
    coordinates[1] = ROME;
    await renderMap({assets: createRawAssetsAt(coordinates)});

    await pressButton('Fit map to photos');

    expect(getPinLabels()).toEqual(['999 items', '1 item']);
  });

  it('shows only the selected year, wherever its assets are', async () => {
    const [latitude, longitude] = [-33.86, -151.21];
    const oldAsset = createRawAsset({date: '2019-05-01', latitude, longitude});
    await renderMap({assets: [...NEIGHBORS, oldAsset]});

    await pressButton('All years');
    await fireEvent.press(
      await screen.findByRole('radio', {name: '2019, 1 item'}),
    );

    expect(getPinLabels()).toEqual(['1 item']);
  });

  it('offers Manage selection with large text', async () => {
    await renderMap({
      assets: NEIGHBORS,
      permissionStatus: 'limited',
      fontScale: 2,
    });

    expect(
      screen.getByRole('button', {name: 'Manage selection'}),
    ).toBeOnTheScreen();
  });

  it('removes an asset that is revoked from limited access', async () => {
    const {device} = await renderMap({
      assets: NEIGHBORS,
      permissionStatus: 'limited',
    });

    await act(() => device.mediaStore.changeLimitedSelection([], ['a0']));
    await advanceTime(500);

    expect(getPinLabels()).toEqual(['1 item']);
  });
});
