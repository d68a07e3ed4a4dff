import fc from 'fast-check';

import {MAX_SEED} from '@/domain/slideshow/slideOrder';
import {
  createAssets,
  playSlides,
  startSlideshow,
  updateOptions,
} from '@/test/support/slideshowState';

function sortIds(assetIds) {
  return Array.from(assetIds).sort().join('');
}

function assertForSeeds(assertion) {
  fc.assert(fc.property(fc.integer({min: 1, max: MAX_SEED}), assertion), {
    seed: 1,
  });
}

describe('in order', () => {
  it('plays from startIndex and wraps around when looping', () => {
    expect(playSlides(startSlideshow('abc', {startIndex: 1}), 5)).toBe('bcabc');
  });

  it('stops after the last asset without looping', () => {
    const state = startSlideshow('abc', {startIndex: 1, isLooping: false});

    expect(playSlides(state, 5)).toBe('bc');
  });
});

describe('shuffled', () => {
  it('shows each of 5 assets once in each of 3 cycles', () => {
    assertForSeeds(seed => {
      const state = startSlideshow('abcde', {isShuffled: true, seed});

      const cycles = playSlides(state, 15).match(/.{5}/g);

      expect(cycles.map(sortIds)).toEqual(['abcde', 'abcde', 'abcde']);
    });
  });

  it('repeats no asset across a cycle boundary', () => {
    assertForSeeds(seed => {
      const state = startSlideshow('abcde', {isShuffled: true, seed});

      expect(playSlides(state, 15)).not.toMatch(/(.)\1/);
    });
  });

  it('gives another order for another seed', () => {
    const [firstOrder, secondOrder] = [1, 2].map(seed =>
      playSlides(startSlideshow('abcdefgh', {isShuffled: true, seed}), 8),
    );

    expect(firstOrder).not.toBe(secondOrder);
  });

  it('repeats a single asset', () => {
    expect(playSlides(startSlideshow('a', {isShuffled: true}), 3)).toBe('aaa');
  });

  it('stops after one cycle without looping', () => {
    const state = startSlideshow('abcde', {
      startIndex: 3,
      isShuffled: true,
      isLooping: false,
    });

    expect(sortIds(playSlides(state, 15))).toBe('abcde');
  });

  it('includes an added asset in the running cycle', () => {
    const state = startSlideshow('bcd', {isShuffled: true, isLooping: false});

    const nextState = updateOptions(state, {assets: createAssets('abcd')});

    expect(sortIds(playSlides(nextState, 15))).toBe('abcd');
  });

  it('reads 2 of 100,000 assets to start', () => {
    const readIndices = new Set();
    const assets = Array.from({length: 100_000}, (_, index) => ({
      get id() {
        readIndices.add(index);
        return `a${index}`;
      },
    }));

    startSlideshow('', {assets, startIndex: 60_000, isShuffled: true});

    expect(readIndices.size).toBe(2);
  });
});
