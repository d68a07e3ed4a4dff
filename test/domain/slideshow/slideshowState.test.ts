import {getPlaybackStatus} from '@/domain/slideshow/slideshowState';
import {
  createAssets,
  playSlides,
  setCurrentStatus,
  setNextStatus,
  startSlideshow,
  updateOptions,
} from '@/test/support/slideshowState';

describe('advancing', () => {
  it('keeps a finished slide finished when its image reloads', () => {
    const state = setCurrentStatus(startSlideshow('ab'), 'finished');

    const nextState = setCurrentStatus(state, 'ready');

    expect(nextState.currentSlide.status).toBe('finished');
  });

  it('does not advance when the next image decodes during a pause', () => {
    const state = setCurrentStatus(startSlideshow('ab'), 'finished');
    const pausedState = updateOptions(state, {isPaused: true});

    const nextState = setNextStatus(pausedState, 'ready');

    expect(nextState.currentSlide.asset.id).toBe('a');
  });
});

describe('failures', () => {
  it('skips a failed asset and tries it again in the next cycle', () => {
    const state = setNextStatus(startSlideshow('abc'), 'failed');

    expect(playSlides(state, 5)).toBe('acabc');
  });

  it('keeps looping after its only asset fails once', () => {
    const state = setCurrentStatus(startSlideshow('a'), 'failed');
    const retryState = setNextStatus(state, 'ready');

    const nextState = setCurrentStatus(retryState, 'finished');

    expect(getPlaybackStatus(nextState)).toBe('playing');
  });

  it('is unavailable once every asset has failed', () => {
    const state = setCurrentStatus(startSlideshow('ab'), 'failed');

    const nextState = setNextStatus(state, 'failed');

    expect(getPlaybackStatus(nextState)).toBe('unavailable');
  });

  it('ends without looping when the last asset fails', () => {
    const state = startSlideshow('ab', {isLooping: false});

    const nextState = setNextStatus(
      setCurrentStatus(state, 'finished'),
      'failed',
    );

    expect(getPlaybackStatus(nextState)).toBe('ended');
  });
});

describe('a change of assets while b of abcd is shown', () => {
  it.each([
    ['an asset is added before it', 'xabcd', 'bcdxa'],
    ['an asset is added at the end', 'abcdx', 'bcdxa'],
    ['an earlier asset is removed', 'bcd', 'bcdbc'],
    ['the next asset is removed', 'abd', 'bdabd'],
    ['it is removed', 'acd', 'cdacd'],
    ['it and the next asset are removed', 'ad', 'dadad'],
    ['only an earlier asset remains', 'a', 'aaaaa'],
  ])('continues in order when %s', (_name, assetIds, expectedIds) => {
    const state = startSlideshow('abcd', {startIndex: 1});

    const nextState = updateOptions(state, {assets: createAssets(assetIds)});

    expect(playSlides(nextState, 5)).toBe(expectedIds);
  });
});
