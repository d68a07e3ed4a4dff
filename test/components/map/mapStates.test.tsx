import {router} from 'expo-router';
import {act, screen} from 'expo-router/testing-library';

import {createRawAssetsAt, MUNICH, ROME} from '@/test/support/mapFixtures';
import {advanceTime, pressButton, renderApp} from '@/test/support/renderApp';
import {
  emitCameraEvent,
  getPinLabels,
  layOutMap,
  renderMap,
} from '@/test/support/renderMap';

const assets = createRawAssetsAt([MUNICH, MUNICH, ROME]);

async function setDeviceState(device, state) {
  await act(() => device.state.setState(state));
  await advanceTime(0);
}

describe('map availability', () => {
  it('reports that the device is offline', async () => {
    await renderMap({assets, isOnline: false});

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  });

  it('opens the located assets while offline', async () => {
    await renderMap({assets, isOnline: false});

    await pressButton('Show all');

    expect(await screen.findAllByTestId(/^thumbnail-/)).toHaveLength(3);
  });

  it('reports that a retry found the device still offline', async () => {
    await renderMap({assets, isOnline: false});

    await pressButton('Try again');

    expect(await screen.findByText("You're still offline")).toBeOnTheScreen();
  });

  it('returns to the same camera with the network', async () => {
    const {device} = await renderMap({assets});
    await emitCameraEvent('idle', ROME, 10);

    await setDeviceState(device, {isOnline: false});
    await setDeviceState(device, {isOnline: true});

    expect(getPinLabels()).toEqual(['1 item']);
  });

  it('reports a map that has not loaded after 10 s', async () => {
    await renderMap({assets, failingCalls: ['loadMap']});

    await advanceTime(10_000);

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  });

  it('loads a refused map again on request', async () => {
    const {device} = await renderMap({assets, failingCalls: ['loadMap']});
    await advanceTime(10_000);
    await setDeviceState(device, {failingCalls: []});

    await pressButton('Try again');

    expect(getPinLabels()).toEqual(['2 items', '1 item']);
  });

  it('shows a slow map that loads after the timeout', async () => {
    const {device} = await renderMap({assets, stalledCalls: ['loadMap']});
    await advanceTime(10_000);

    await setDeviceState(device, {stalledCalls: []});

    expect(getPinLabels()).toEqual(['2 items', '1 item']);
  });

  it('offers the located assets in a build without a token', async () => {
    await renderMap({assets, services: {MapView: null}});

    expect(screen.getByText("Map isn't set up")).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Show all'})).toBeEnabled();
  });
});

describe('map without known locations', () => {
  it('shows a skeleton, not the empty state, while the library loads', async () => {
    await renderApp({url: '/map', assets, stalledCalls: ['listAssetPage']});

    expect(screen.getByLabelText('Loading map')).toBeOnTheScreen();
    expect(screen.queryByText(/without location/)).not.toBeOnTheScreen();
  });

  it('withholds the counts of a partly listed library on Android', async () => {
    const {device} = await renderMap({assets, platform: 'android'});
    await screen.unmount();
    device.state.setState({stalledCalls: ['listAssetPage']});
    await renderApp({url: '/preview?assetId=a0', device});
    await pressButton('Info');
    await advanceTime(200);

    await act(() => router.dismissTo('/map'));

    expect(screen.getByLabelText('Loading map')).toBeOnTheScreen();
    expect(screen.queryByText(/3 items/)).not.toBeOnTheScreen();
  });

  it('explains a library that has no locations', async () => {
    await renderApp({url: '/map', assets: createRawAssetsAt([[null, null]])});

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });

  it('offers Read In for an empty library', async () => {
    await renderApp({url: '/map', assets: []});

    await pressButton('Import files');

    expect(await screen.findByText('Nothing to import yet')).toBeOnTheScreen();
  });

  it('offers the picker when limited access includes no asset', async () => {
    await renderApp({url: '/map', assets: [], permissionStatus: 'limited'});

    expect(
      screen.getByRole('button', {name: 'Choose photos'}),
    ).toBeOnTheScreen();
  });

  it('reports a failed listing', async () => {
    await renderApp({url: '/map', assets, failingCalls: ['listAssetPage']});

    expect(screen.getByText("Couldn't load your photos")).toBeOnTheScreen();
  });

  it('shows pins and progress while Android indexes', async () => {
    await renderApp({
      url: '/map',
      platform: 'android',
      assets: createRawAssetsAt(Array(800).fill(MUNICH)),
      parameters: {locationReadDurationMs: '50'},
    });

    await advanceTime(10_000);
    await layOutMap();

    expect(getPinLabels()).toEqual(['200 items']);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 25});
  });

  it('offers Settings when Android withholds media locations', async () => {
    await renderApp({
      url: '/map',
      platform: 'android',
      assets,
      parameters: {mediaLocationAccess: 'denied'},
    });

    expect(
      await screen.findByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
  });
});

describe('location in Info', () => {
  it('shows the coordinate that Android reads from the file', async () => {
    await renderApp({url: '/preview?assetId=a0', platform: 'android', assets});

    await pressButton('Info');

    expect(await screen.findByText('48.1370° N, 11.5750° E')).toBeOnTheScreen();
  });
});
