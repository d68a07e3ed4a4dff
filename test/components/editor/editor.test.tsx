import {act, screen} from 'expo-router/testing-library';

import {createRawAsset} from '@/test/support/createAsset';
import {
  advanceTime,
  pressButton,
  pressSystemBack,
  renderApp,
} from '@/test/support/renderApp';

async function renderEditor(assetFields, deviceOptions) {
  const result = await renderApp({
    url: '/editor?assetId=a',
    assets: [createRawAsset({id: 'a', ...assetFields})],
    ...deviceOptions,
  });
  await advanceTime(0);
  return result;
}

describe('editing', () => {
  it('offers Save copy only once something has changed', async () => {
    await renderEditor();

    expect(screen.getByRole('button', {name: 'Save copy'})).toBeDisabled();
  });

  it('crops with buttons instead of a gesture', async () => {
    await renderEditor();

    await pressButton('Adjust crop');
    await pressButton('Make crop narrower');

    expect(screen.getByText('1140 × 800')).toBeOnTheScreen();
  });

  it('returns to the source on Reset', async () => {
    await renderEditor();
    await pressButton('16:9');
    await pressButton('Rotate');

    await pressButton('Reset');

    expect(screen.getByText('1200 × 800')).toBeOnTheScreen();
  });

  it('discards the changes on Cancel', async () => {
    const {device} = await renderEditor();
    await pressButton('Rotate');

    await pressButton('Cancel');

    expect(screen.queryByRole('button', {name: 'Rotate'})).toBeNull();
    expect(device.mediaStore.listRecords()).toHaveLength(1);
  });

  it('says that the copy of a photo over 50 megapixels will be smaller', async () => {
    const {device} = await renderEditor({}, {stalledCalls: ['measureImage']});
    device.decodeMedia.mockResolvedValue({width: 12_000, height: 9_000});

    await act(() => device.state.setState({stalledCalls: []}));

    expect(screen.getByText(/the copy will be smaller/)).toBeOnTheScreen();
  });

  it('says that the copy of a Live Photo will be still', async () => {
    await renderEditor({subtypes: ['livePhoto']});

    expect(
      screen.getByText('The copy will be a still photo.'),
    ).toBeOnTheScreen();
  });
});

describe('Android back', () => {
  it('is not intercepted without changes', async () => {
    const {device} = await renderEditor();

    expect(await pressSystemBack(device)).toBe(false);
  });

  it('keeps the changes if the user declines to discard them', async () => {
    const {device} = await renderEditor();
    await pressButton('Rotate');

    await pressSystemBack(device);
    await pressButton('Keep editing');

    expect(screen.getByText('800 × 1200')).toBeOnTheScreen();
  });

  it('closes the editor once the user confirms', async () => {
    const {device} = await renderEditor();
    await pressButton('Rotate');

    await pressSystemBack(device);
    await pressButton('Discard');

    expect(screen.getByRole('tab', {name: 'Calendar'})).toBeOnTheScreen();
  });
});

describe('a source that is not ready', () => {
  it.each([
    ["Videos can't be edited", {mediaType: 'video'}, {}],
    ['Photo not available', {id: 'other'}, {}],
    ['Opening…', {id: 'other'}, {stalledCalls: ['listAssetPage']}],
    ["Couldn't load your photos", {}, {failingCalls: ['listNewestAssets']}],
    ["Couldn't open this photo", {}, {failingCalls: ['measureImage']}],
    ['Downloading…', {isCloudOnly: true}, {}],
    ["You're offline", {isCloudOnly: true}, {isOnline: false}],
    ["Couldn't download", {isCloudOnly: true}, {failingCalls: ['getFileUri']}],
  ])('shows "%s" for %j with %j', async (text, assetFields, deviceOptions) => {
    await renderEditor(assetFields, deviceOptions);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('opens after a successful Retry', async () => {
    const {device} = await renderEditor({}, {failingCalls: ['measureImage']});
    device.state.setState({failingCalls: []});

    await pressButton('Retry');
    await advanceTime(0);

    expect(screen.getByRole('button', {name: 'Rotate'})).toBeEnabled();
  });

  it('opens by itself when the connection returns', async () => {
    const {device} = await renderEditor({isCloudOnly: true}, {isOnline: false});

    await act(() => device.state.setState({isOnline: true}));
    await advanceTime(1_000);

    expect(screen.getByRole('button', {name: 'Rotate'})).toBeEnabled();
  });
});
