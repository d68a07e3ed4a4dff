import '@/test/support/mediaLibrary/installNativeMocks';

import {subscribeToChanges} from '@/services/device/mediaLibrary/subscribeToChanges';
import {nativeLibrary} from '@/test/support/mediaLibrary/nativeLibrary';

function emitEvent(fields) {
  nativeLibrary.listeners.forEach(listener =>
    listener({hasIncrementalChanges: true, ...fields}),
  );
}

describe('subscribeToChanges', () => {
  let listener;
  let unsubscribe;

  beforeEach(() => {
    jest.useFakeTimers();
    listener = jest.fn();
    unsubscribe = subscribeToChanges(listener);
  });

  afterEach(() => jest.useRealTimers());

  it('merges a burst of events, with the last one deciding for each asset', () => {
    emitEvent({insertedAssets: ['a', 'b'], deletedAssets: ['c']});
    emitEvent({
      insertedAssets: ['c'],
      updatedAssets: ['a'],
      deletedAssets: ['b'],
    });

    jest.advanceTimersByTime(100);

    expect(listener.mock.calls).toEqual([
      [{kind: 'incremental', changedIds: ['a', 'c'], deletedIds: ['b']}],
    ]);
  });

  it('reports an unspecified change if any event names no ids', () => {
    emitEvent({insertedAssets: ['a']});
    emitEvent({hasIncrementalChanges: false});

    jest.advanceTimersByTime(100);

    expect(listener.mock.calls).toEqual([[{kind: 'unspecified'}]]);
  });

  it('reports a change while events keep arriving', () => {
    for (let elapsedMs = 0; elapsedMs < 4_000; elapsedMs += 50) {
      emitEvent({updatedAssets: ['a']});
      jest.advanceTimersByTime(50);
    }

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('drops a pending change on unsubscribe', () => {
    emitEvent({insertedAssets: ['a']});

    unsubscribe();
    jest.advanceTimersByTime(100);

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the native listener on unsubscribe', () => {
    unsubscribe();

    expect(nativeLibrary.listeners.size).toBe(0);
  });
});
