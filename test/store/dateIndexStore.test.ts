import {createDateIndexStore} from '@/store/dateIndexStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('dateIndexStore', () => {
  it('follows the scrolled day', () => {
    const store = createDateIndexStore();

    store.getState().reportScroll(20_000);

    expect(store.getState()).toMatchObject({mode: 'scrolling', dayKey: 20_000});
  });

  it('becomes idle 1.2 s after the last scroll', () => {
    const store = createDateIndexStore();
    store.getState().reportScroll(20_000);

    jest.advanceTimersByTime(1_200);

    expect(store.getState().mode).toBe('idle');
  });

  it('keeps a picked day while the scroll events of its jump arrive', () => {
    const store = createDateIndexStore();
    store.getState().expandIndex(15_000);

    store.getState().reportScroll(20_000);

    expect(store.getState().dayKey).toBe(15_000);
  });

  it('stays expanded for as long as it is held', () => {
    const store = createDateIndexStore();
    store.getState().reportScroll(20_000);
    store.getState().expandIndex(15_000);

    jest.advanceTimersByTime(60_000);

    expect(store.getState().mode).toBe('expanded');
  });

  it.each([
    [2_999, 'expanded'],
    [3_000, 'idle'],
  ])('%d ms after its release, is %s', (elapsedMs, expectedMode) => {
    const store = createDateIndexStore();
    store.getState().expandIndex(15_000);
    store.getState().releaseIndex();

    jest.advanceTimersByTime(elapsedMs);

    expect(store.getState().mode).toBe(expectedMode);
  });
});
