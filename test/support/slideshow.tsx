import {act, render, screen} from '@testing-library/react-native';

import {AppProviders} from '@/components/root/AppProviders';
import {Slideshow} from '@/components/slideshow/Slideshow';
import {normalizeAsset} from '@/domain/asset';
import {createAssetList} from '@/domain/assetList';
import {createRawAsset} from '@/test/support/createAsset';
import {createTestDevice} from '@/test/support/createTestDevice';
import {createTestServices} from '@/test/support/createTestServices';
import {advanceTime} from '@/test/support/renderApp';

export function createPhoto(id, overrides) {
  return createRawAsset({id, ...overrides});
}

export function createVideo(id) {
  return createRawAsset({id, mediaType: 'video', durationMs: 20_000});
}

/** The `storedItems` of a device with these slideshow settings. */
export function createStoredSettings(settings) {
  return {
    'vitrine.slideshowSettings': JSON.stringify({state: settings, version: 1}),
  };
}

/** The image views of the mounted slides, hidden ones included. */
export function getSlideImages() {
  return screen
    .getByTestId('slideshow', {includeHiddenElements: true})
    .queryAll(element => element.props.source && element.props.onLoad);
}

function getImageAssetId(image) {
  return image.props.recyclingKey;
}

/** Reports each mounted slide image as decoded, except for `excludedIds`. */
export async function loadSlideImages(excludedIds = []) {
  await act(() =>
    getSlideImages()
      .filter(image => !excludedIds.includes(getImageAssetId(image)))
      .forEach(image => image.props.onLoad({nativeEvent: {source: {}}})),
  );
}

export async function failSlideImages() {
  await act(() =>
    getSlideImages().forEach(image =>
      image.props.onError({nativeEvent: {error: 'Failed to decode'}}),
    ),
  );
}

export function getCurrentAssetId() {
  return screen.getByTestId(/^slide-/).props.testID.replace('slide-', '');
}

/** Decodes the mounted images and lets `durationMs` pass. */
export async function playFor(durationMs) {
  await loadSlideImages();
  await advanceTime(durationMs);
}

/** Renders `Slideshow` alone, on fake timers. Other options are its props. */
export async function renderSlideshow(
  rawAssets,
  {settings = {}, deviceOptions, ...props} = {},
) {
  jest.useFakeTimers();
  const device = createTestDevice({
    assets: rawAssets,
    storedItems: createStoredSettings(settings),
    ...deviceOptions,
  });
  const services = createTestServices(device);
  const initialAssets = rawAssets.map(normalizeAsset);

  function createElement({assets = initialAssets, ...nextProps} = {}) {
    return (
      <AppProviders services={services}>
        <Slideshow
          assets={createAssetList(assets)}
          initialAssetIndex={0}
          isMuted
          isLooping
          onAssetChange={() => {}}
          {...props}
          {...nextProps}
        />
      </AppProviders>
    );
  }

  await render(createElement());
  await advanceTime(0);
  return {
    device,
    updateProps: nextProps => screen.rerender(createElement(nextProps)),
  };
}
