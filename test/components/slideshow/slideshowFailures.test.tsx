import {act, screen} from '@testing-library/react-native';

import {advanceTime} from '@/test/support/renderApp';
import {
  createPhoto,
  failSlideImages,
  getCurrentAssetId,
  getSlideImages,
  loadSlideImages,
  playFor,
  renderSlideshow,
} from '@/test/support/slideshow';

const OFFLINE = {deviceOptions: {isOnline: false}};
const CLOUD_PHOTO = createPhoto('cloud', {isCloudOnly: true});

describe('local, cloud-only, local', () => {
  const assets = [createPhoto('a'), CLOUD_PHOTO, createPhoto('c')];

  it('skips the cloud-only asset without delay while offline', async () => {
    await renderSlideshow(assets, OFFLINE);

    await playFor(5_000);

    expect(getCurrentAssetId()).toBe('c');
  });

  it('skips a cloud image that emits no event for 8 s', async () => {
    await renderSlideshow(assets);
    await loadSlideImages(['cloud']);

    await advanceTime(8_000);
    await loadSlideImages(['cloud']);

    expect(getCurrentAssetId()).toBe('c');
  });

  it('waits for a download that reports progress', async () => {
    await renderSlideshow(assets);
    await loadSlideImages(['cloud']);

    await advanceTime(7_000);
    await act(() =>
      getSlideImages()[1].props.onProgress({nativeEvent: {progress: 0.5}}),
    );
    await advanceTime(7_000);
    await loadSlideImages();

    expect(getCurrentAssetId()).toBe('cloud');
  });
});

it('shows a spinner while the first image downloads', async () => {
  await renderSlideshow([CLOUD_PHOTO]);

  await advanceTime(1_000);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

describe('when every asset fails', () => {
  async function failAllAssets() {
    await renderSlideshow([createPhoto('a'), createPhoto('b')]);
    await failSlideImages();
  }

  it('says that nothing can play', async () => {
    await failAllAssets();

    expect(screen.getByText("Can't play these items")).toBeOnTheScreen();
  });

  it('loads no image for 60 s', async () => {
    await failAllAssets();

    await advanceTime(59_999);

    expect(getSlideImages()).toHaveLength(0);
  });

  it('tries again after 60 s', async () => {
    await failAllAssets();

    await advanceTime(60_000);

    expect(getCurrentAssetId()).toBe('a');
  });

  it('tries again when the network returns', async () => {
    const {device} = await renderSlideshow([CLOUD_PHOTO], OFFLINE);
    await screen.findByText("Can't play these items");

    await act(() => device.state.setState({isOnline: true}));

    expect(getCurrentAssetId()).toBe('cloud');
  });
});
