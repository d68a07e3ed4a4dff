import {
  createSlideshowState,
  reduceSlideshow,
} from '@/domain/slideshow/slideshowState';
import {createAsset} from '@/test/support/createAsset';

/** One asset per character of `assetIds`. */
export function createAssets(assetIds) {
  return Array.from(assetIds, id => createAsset({id}));
}

export function startSlideshow(
  assetIds,
  {startIndex = 0, seed = 1, ...options} = {},
) {
  return createSlideshowState(
    {
      assets: createAssets(assetIds),
      isLooping: true,
      isShuffled: false,
      isPaused: false,
      ...options,
    },
    startIndex,
    seed,
  );
}

export function setCurrentStatus(state, status) {
  const {key} = state.currentSlide;
  return reduceSlideshow(state, {type: 'statusChanged', key, status});
}

export function setNextStatus(state, status) {
  const {key} = state.nextSlide;
  return reduceSlideshow(state, {type: 'statusChanged', key, status});
}

export function updateOptions(state, options) {
  return reduceSlideshow(state, {
    type: 'optionsChanged',
    options: {...state.options, ...options},
  });
}

/** The ids of up to `slideCount` slides, from the current one, as one string. */
export function playSlides(initialState, slideCount) {
  let state = initialState;
  let assetIds = state.currentSlide.asset.id;
  while (assetIds.length < slideCount && state.nextSlide) {
    state = setCurrentStatus(setNextStatus(state, 'ready'), 'finished');
    assetIds += state.currentSlide.asset.id;
  }
  return assetIds;
}
