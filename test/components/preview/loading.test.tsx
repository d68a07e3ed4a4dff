import {act, fireEvent, screen} from 'expo-router/testing-library';
import {AccessibilityInfo} from 'react-native';

import {
  createRecords,
  getCurrentAssetId,
  renderPreview,
  runPageAction,
} from '@/test/support/preview';
import {advanceTime, pressButton} from '@/test/support/renderApp';

const DOWNLOAD_DURATION_MS = 2_000;
const assets = createRecords('ABC', {
  A: {isCloudOnly: true},
  C: {isCloudOnly: true, mediaType: 'video', durationMs: 20_000},
});

/** The current page's native image views, lowest resolution first. */
function getPageImages() {
  return screen
    .getByTestId(/^page-/)
    .queryAll(element => 'recyclingKey' in element.props);
}

describe('a cloud-only photo', () => {
  it('shows the progress that PhotoKit reports', async () => {
    await renderPreview('A', {assets});

    await fireEvent(getPageImages()[1], 'progress', {
      nativeEvent: {progress: 0.42},
    });

    expect(screen.getByText('Downloading… 42%')).toBeOnTheScreen();
  });

  it('shows no status once it is downloaded', async () => {
    await renderPreview('A', {assets});

    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(screen.queryByText(/download/i)).toBeNull();
  });

  it('reports a failed download', async () => {
    await renderPreview('A', {assets, failingCalls: ['getFileUri']});

    expect(await screen.findByText("Couldn't download")).toBeOnTheScreen();
  });

  it('announces a failed download to a screen reader', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await renderPreview('A', {assets, failingCalls: ['getFileUri']});

    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Couldn't download",
    );
  });

  it('downloads on Retry', async () => {
    const {device, services} = await renderPreview('A', {
      assets,
      failingCalls: ['getFileUri'],
    });
    await screen.findByText("Couldn't download");
    device.state.setState({failingCalls: []});

    await pressButton('Retry');
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(await services.assetReader.isCloudOnly('A')).toBe(false);
  });

  it('is not downloaded when the user pages past it', async () => {
    const {services} = await renderPreview('A', {assets});

    await runPageAction('Next');
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(await services.assetReader.isCloudOnly('A')).toBe(true);
  });

  it('shows the offline status', async () => {
    await renderPreview('A', {assets, isOnline: false});

    expect(screen.getByText('Go online to download')).toBeOnTheScreen();
  });

  it('requests its image again when the network is back', async () => {
    const {device} = await renderPreview('A', {assets, isOnline: false});
    const failedImage = getPageImages()[1];

    await act(() => device.state.setState({isOnline: true}));

    expect(failedImage).not.toBeOnTheScreen();
    expect(screen.getByText('Downloading…')).toBeOnTheScreen();
  });
});

describe('a cloud-only video', () => {
  it('shows its controls once it is downloaded', async () => {
    await renderPreview('C', {assets});
    await screen.findByText('Downloading…');

    await fireEvent(screen.getByTestId('video'), 'ready');

    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });

  it('reports a failed download', async () => {
    await renderPreview('C', {assets});

    await fireEvent(screen.getByTestId('video'), 'error');

    expect(screen.getByText("Couldn't download")).toBeOnTheScreen();
  });

  it('reports a download that has not ended after two minutes', async () => {
    await renderPreview('C', {assets});

    await advanceTime(120_000);

    expect(screen.getByText("Couldn't download")).toBeOnTheScreen();
  });

  it('has no timeout once it is downloaded', async () => {
    await renderPreview('C', {assets});
    await fireEvent(screen.getByTestId('video'), 'ready');

    await advanceTime(120_000);

    expect(screen.getByTestId('video')).toBeOnTheScreen();
  });

  it('starts no download when the user scrubs past it', async () => {
    await renderPreview('B', {assets});

    await fireEvent(screen.getByTestId('filmstrip'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
    await advanceTime(100);

    expect(getCurrentAssetId()).toBe('C');
    expect(screen.queryByTestId('video')).toBeNull();
  });

  it('downloads again when the network returns after a failure', async () => {
    const {device} = await renderPreview('C', {assets});
    await fireEvent(screen.getByTestId('video'), 'error');
    await act(() => device.state.setState({isOnline: false}));

    await act(() => device.state.setState({isOnline: true}));

    expect(screen.getByText('Downloading…')).toBeOnTheScreen();
  });

  it('has no player offline', async () => {
    await renderPreview('C', {assets, isOnline: false});

    expect(screen.queryByTestId('video')).toBeNull();
  });
});

describe('a local photo', () => {
  it('keeps its thumbnail until the full image is displayed', async () => {
    await renderPreview('B', {assets});
    const [thumbnail, fullImage] = getPageImages();

    await fireEvent(fullImage, 'display');

    expect(thumbnail).not.toBeOnTheScreen();
    expect(fullImage).toBeOnTheScreen();
  });

  it('loads a sharper image after zooming', async () => {
    await renderPreview('A', {
      assets: createRecords('A', {A: {width: 4_032, height: 3_024}}),
    });

    await runPageAction('Zoom in');

    expect(getPageImages()).toHaveLength(3);
  });

  it('reports an image that cannot be decoded', async () => {
    await renderPreview('B', {assets});

    await fireEvent(getPageImages()[1], 'error', {
      nativeEvent: {error: 'Invalid data'},
    });

    expect(screen.getByText("Couldn't open photo")).toBeOnTheScreen();
  });

  it('requests a failed image again on Retry', async () => {
    await renderPreview('B', {assets});
    const failedImage = getPageImages()[1];
    await fireEvent(failedImage, 'error', {nativeEvent: {error: 'No memory'}});

    await pressButton('Retry');

    expect(failedImage).not.toBeOnTheScreen();
    expect(screen.queryByText("Couldn't open photo")).toBeNull();
  });
});
