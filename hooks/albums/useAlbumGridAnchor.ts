import type {FlashListRef} from '@shopify/flash-list';
import {inRange} from 'es-toolkit/math';
import {type RefObject, useLayoutEffect, useRef} from 'react';

import type {Album} from '@/domain/album';
import type {AlbumGridLayout} from '@/domain/albumGridLayout';

/**
 * Keeps the same album in the first row when the layout changes. Returns the
 * list's `onScroll`.
 */
export function useAlbumGridAnchor(
  listRef: RefObject<FlashListRef<Album> | null>,
  {columnCount, coverSize}: AlbumGridLayout,
): () => void {
  const anchorIndexRef = useRef(0);

  useLayoutEffect(() => {
    const index = anchorIndexRef.current;
    if (index > 0) {
      // Without `viewOffset`, rounding can leave the previous row visible.
      void listRef.current?.scrollToIndex({
        index,
        viewOffset: 1,
        animated: false,
      });
    }
  }, [listRef, columnCount, coverSize.height]);

  return () => {
    const rowStartIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    // Taking the row's first album after each column change would drift upwards.
    if (
      !inRange(
        anchorIndexRef.current,
        rowStartIndex,
        rowStartIndex + columnCount,
      )
    ) {
      anchorIndexRef.current = rowStartIndex;
    }
  };
}
