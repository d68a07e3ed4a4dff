import {clampNumber} from '@/domain/geometry';
import {
  hasSlideEnded,
  reindexSlide,
  type Slide,
  type SlideStatus,
} from '@/domain/slideshow/slide';
import {
  advanceCursor,
  type Playlist,
  type PlaylistCursor,
} from '@/domain/slideshow/slideOrder';

export type SlideshowOptions = Playlist & {isPaused: boolean};

export type SlideshowState = {
  options: SlideshowOptions;
  /** Present until its transition ends. */
  previousSlide: Slide | null;
  currentSlide: Slide;
  /** Decodes while hidden. Null if no asset is left to play. */
  nextSlide: Slide | null;
  cursor: PlaylistCursor;
  /** The assets that failed since a slide last finished. */
  failedIds: ReadonlySet<string>;
  hasFinishedSlide: boolean;
  lastKey: number;
};

export type SlideshowEvent =
  | {type: 'statusChanged'; key: number; status: SlideStatus}
  | {type: 'transitionEnded'}
  | {type: 'optionsChanged'; options: SlideshowOptions}
  | {type: 'retryRequested'};

export const FIRST_SLIDE_KEY = 0;

export function createSlideshowState(
  options: SlideshowOptions,
  startIndex: number,
  seed: number,
  key = FIRST_SLIDE_KEY,
): SlideshowState {
  const assetIndex = clampNumber(startIndex, 0, options.assets.length - 1);
  const asset = options.assets[assetIndex];
  return queueNextSlide({
    options,
    previousSlide: null,
    currentSlide: {key, asset, assetIndex, status: 'loading'},
    nextSlide: null,
    cursor: {assetIndex, seed, visitedIds: new Set([asset.id])},
    failedIds: new Set(),
    hasFinishedSlide: false,
    lastKey: key,
  });
}

function restartSlideshow(state: SlideshowState): SlideshowState {
  const {options, cursor, lastKey} = state;
  const {assetIndex} = state.currentSlide;
  return createSlideshowState(options, assetIndex, cursor.seed, lastKey + 1);
}

function queueNextSlide(state: SlideshowState): SlideshowState {
  const cursor = advanceCursor(state.options, state.cursor, {
    failedIds: state.failedIds,
    currentId: state.currentSlide.asset.id,
  });
  if (!cursor) {
    return {...state, nextSlide: null};
  }
  const {assetIndex} = cursor;
  const key = state.lastKey + 1;
  const asset = state.options.assets[assetIndex];
  const nextSlide: Slide = {key, asset, assetIndex, status: 'loading'};
  return {...state, cursor, nextSlide, lastKey: key};
}

function advanceSlideIfReady(state: SlideshowState): SlideshowState {
  const {options, currentSlide, nextSlide} = state;
  if (
    options.isPaused ||
    !hasSlideEnded(currentSlide) ||
    nextSlide?.status !== 'ready'
  ) {
    return state;
  }
  return queueNextSlide({
    ...state,
    previousSlide: currentSlide,
    currentSlide: nextSlide,
  });
}

function addFailure(state: SlideshowState, slide: Slide): SlideshowState {
  return {...state, failedIds: new Set(state.failedIds).add(slide.asset.id)};
}

/** If the failures left no asset to queue, one is available again. */
function clearFailures(state: SlideshowState): SlideshowState {
  const nextState: SlideshowState = {...state, failedIds: new Set()};
  return nextState.nextSlide ? nextState : queueNextSlide(nextState);
}

function applyStatus(
  state: SlideshowState,
  key: number,
  status: SlideStatus,
): SlideshowState {
  const {currentSlide, nextSlide} = state;
  if (key === nextSlide?.key) {
    return status === 'failed'
      ? queueNextSlide(addFailure(state, nextSlide))
      : {...state, nextSlide: {...nextSlide, status}};
  }
  // An image reports `ready` again after each resize.
  if (key !== currentSlide.key || hasSlideEnded(currentSlide)) {
    return state;
  }
  const nextState = {...state, currentSlide: {...currentSlide, status}};
  if (status === 'finished') {
    return clearFailures({...nextState, hasFinishedSlide: true});
  }
  return status === 'failed' ? addFailure(nextState, currentSlide) : nextState;
}

function applyAssets(state: SlideshowState): SlideshowState {
  const {assets} = state.options;
  const remainingSlides = [state.currentSlide, state.nextSlide]
    .map(slide => reindexSlide(slide, assets))
    .filter(slide => slide !== null);
  if (remainingSlides.length === 0) {
    return restartSlideshow(state);
  }
  const [currentSlide, nextSlide = null] = remainingSlides;
  const {assetIndex} = nextSlide ?? currentSlide;
  const nextState = {
    ...state,
    previousSlide: reindexSlide(state.previousSlide, assets),
    currentSlide,
    nextSlide,
    cursor: {...state.cursor, assetIndex},
  };
  return nextSlide ? nextState : queueNextSlide(nextState);
}

export function reduceSlideshow(
  state: SlideshowState,
  event: SlideshowEvent,
): SlideshowState {
  switch (event.type) {
    case 'statusChanged':
      return advanceSlideIfReady(applyStatus(state, event.key, event.status));
    case 'transitionEnded':
      return {...state, previousSlide: null};
    case 'optionsChanged':
      return advanceSlideIfReady(
        applyAssets({...state, options: event.options}),
      );
    case 'retryRequested':
      return restartSlideshow(state);
  }
}

/** `unavailable` means that every asset has failed. */
export function getPlaybackStatus(
  state: SlideshowState,
): 'playing' | 'ended' | 'unavailable' {
  if (state.nextSlide || !hasSlideEnded(state.currentSlide)) {
    return 'playing';
  }
  return state.hasFinishedSlide && !state.options.isLooping
    ? 'ended'
    : 'unavailable';
}
