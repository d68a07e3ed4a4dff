import {randomInt} from 'es-toolkit/math';
import {type Dispatch, useEffect, useReducer} from 'react';
import {shallow} from 'zustand/vanilla/shallow';

import {MAX_SEED} from '@/domain/slideshow/slideOrder';
import {
  createSlideshowState,
  getPlaybackStatus,
  reduceSlideshow,
  type SlideshowEvent,
  type SlideshowOptions,
  type SlideshowState,
} from '@/domain/slideshow/slideshowState';
import {useServices} from '@/hooks/useServices';
import {useTimeout} from '@/hooks/useTimeout';

const RETRY_DELAY_MS = 60_000;

/** Follows `options`, and starts again some time after every asset has failed. */
export function useSlideshowState(
  options: SlideshowOptions,
  initialAssetIndex: number,
): [SlideshowState, Dispatch<SlideshowEvent>] {
  const {network} = useServices();
  const [state, dispatch] = useReducer(reduceSlideshow, null, () =>
    createSlideshowState(options, initialAssetIndex, randomInt(1, MAX_SEED)),
  );
  const isUnavailable = getPlaybackStatus(state) === 'unavailable';

  // Dispatching during render keeps a removed asset from being drawn again.
  if (!shallow(options, state.options)) {
    dispatch({type: 'optionsChanged', options});
  }

  useTimeout(
    () => dispatch({type: 'retryRequested'}),
    isUnavailable && !options.isPaused ? RETRY_DELAY_MS : null,
  );

  useEffect(() => {
    if (isUnavailable) {
      return network.subscribeToState(isOnline => {
        if (isOnline) {
          dispatch({type: 'retryRequested'});
        }
      });
    }
  }, [isUnavailable, network]);

  return [state, dispatch];
}
