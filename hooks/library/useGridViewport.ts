import {useScrollToTop} from 'expo-router';
import {type RefObject, useInsertionEffect, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {type GridLayout, hasSameRowHeights} from '@/domain/grid/gridLayout';
import type {GridList, GridViewport} from '@/hooks/library/gridViewport';

/** Returns the latest layout, also to an old closure; null once unmounted. */
export type ViewportGetter = () => GridViewport | null;

export function useGridViewport(
  layout: GridLayout,
  bottomPadding: number,
): {
  listRef: RefObject<GridList | null>;
  getViewport: ViewportGetter;
} {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<GridList>(null);
  const layoutRef = useRef(layout);

  // FlashList caches heights by row index and reads them in its own layout
  // effect, which only an insertion effect precedes.
  useInsertionEffect(() => {
    if (!hasSameRowHeights(layoutRef.current, layout)) {
      listRef.current?.clearLayoutCacheOnUpdate();
    }
    layoutRef.current = layout;
  }, [layout]);

  // FlashList's own scrollToTop animates through every row on the way.
  const tabPressTargetRef = useRef({
    scrollToTop: () =>
      listRef.current?.scrollToIndex({index: 0, animated: !isMotionReduced}),
  });
  useScrollToTop(tabPressTargetRef);

  function getViewport(): GridViewport | null {
    const list = listRef.current;
    return list && {list, layout: layoutRef.current, bottomPadding};
  }

  return {listRef, getViewport};
}
