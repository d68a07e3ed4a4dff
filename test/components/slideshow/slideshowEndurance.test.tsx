import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  createPhoto,
  createVideo,
  getSlideImages,
  renderSlideshow,
} from '@/test/support/slideshow';

/** 12 hours at an interval of 5 s. */
const SLIDE_COUNT = 8_640;
const mockSubscriptions = new Set();

// These only draw, and host elements render several times faster.
jest.mock('expo-image', () => ({Image: 'Image'}));
jest.mock('@/components/slideshow/SlideTransitionView', () => ({
  SlideTransitionView: 'SlideTransitionView',
  TRANSITION_DURATION_MS: {none: 0},
}));

// Records the subscriptions to every store, the fake device's included.
jest.mock('zustand/vanilla', () => {
  const {createStore} = jest.requireActual('zustand/vanilla');

  function createObservedStore(createState) {
    const store = createStore(createState);
    const {subscribe} = store;
    store.subscribe = listener => {
      const unsubscribe = subscribe(listener);
      mockSubscriptions.add(unsubscribe);
      return () => {
        mockSubscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
    return store;
  }

  return {
    createStore: createState =>
      createState ? createObservedStore(createState) : createObservedStore,
  };
});

/** Decodes the mounted images and lets 5 s pass, in a single render. */
async function playInterval() {
  await act(() => {
    getSlideImages().forEach(image => image.props.onLoad());
    jest.advanceTimersByTime(5_000);
  });
}

function countResources() {
  return {
    pageCount: getSlideImages().length,
    playerCount: screen.queryAllByTestId('video', {includeHiddenElements: true})
      .length,
    timerCount: jest.getTimerCount(),
    listenerCount: mockSubscriptions.size,
  };
}

it('keeps pages, players, timers and listeners constant over 8,640 slides', async () => {
  const photos = ['a', 'b', 'c', 'd'].map(id => createPhoto(id));
  const onAssetChange = jest.fn();
  await renderSlideshow([createVideo('video'), ...photos], {
    settings: {transition: 'none'},
    onAssetChange,
  });

  /** Returns the counts while the cycle's video plays. */
  async function playCycle() {
    await playInterval();
    const resourceCounts = countResources();
    await fireEvent(screen.getByTestId('video'), 'end');
    for (let index = 0; index < photos.length; index++) {
      await playInterval();
    }
    return resourceCounts;
  }

  // The first cycle differs: its video follows no transition.
  await playCycle();
  const expectedCounts = {...(await playCycle()), pageCount: 2, playerCount: 1};

  for (let cycle = 2; cycle < SLIDE_COUNT / (photos.length + 1); cycle++) {
    expect(await playCycle()).toEqual(expectedCounts);
  }
  expect(onAssetChange).toHaveBeenCalledTimes(SLIDE_COUNT);
});
