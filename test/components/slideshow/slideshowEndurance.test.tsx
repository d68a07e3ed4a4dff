import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from '@/test/support/renderApp';
import {
  createPhoto,
  createVideo,
  getSlideImages,
  playFor,
  renderSlideshow,
} from '@/test/support/slideshow';

/** 12 hours at an interval of 5 s. */
const SLIDE_COUNT = 8_640;
const TEST_TIMEOUT_MS = 300_000;
const mockSubscriptions = new Set();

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

function countResources() {
  return {
    pageCount: getSlideImages().length,
    playerCount: screen.queryAllByTestId('video', {includeHiddenElements: true})
      .length,
    timerCount: jest.getTimerCount(),
    listenerCount: mockSubscriptions.size,
  };
}

it(
  'keeps pages, players, timers and listeners constant over 8,640 slides',
  async () => {
    const photos = ['a', 'b', 'c', 'd'].map(id => createPhoto(id));
    const onAssetChange = jest.fn();
    await renderSlideshow([createVideo('video'), ...photos], {
      settings: {transition: 'none'},
      onAssetChange,
    });

    async function playCycle() {
      await playFor(4_000);
      await fireEvent(screen.getByTestId('video'), 'end');
      for (let index = 0; index < photos.length; index++) {
        await playFor(5_000);
      }
      await advanceTime(1_000);
    }

    await playCycle();
    const expectedCounts = {...countResources(), pageCount: 2, playerCount: 1};

    for (let cycle = 1; cycle < SLIDE_COUNT / (photos.length + 1); cycle++) {
      await playCycle();
      expect(countResources()).toEqual(expectedCounts);
    }
    expect(onAssetChange).toHaveBeenCalledTimes(SLIDE_COUNT);
  },
  TEST_TIMEOUT_MS,
);
