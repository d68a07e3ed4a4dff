import {useEffectEvent, useLayoutEffect, useRef} from 'react';

import type {DayKey} from '@/domain/dayKey';
import type {Point} from '@/domain/geometry';
import {
  DAY_HEADER_HEIGHT,
  findNearestCell,
  type GridLayout,
} from '@/domain/grid/gridLayout';
import {
  getAnchorAt,
  getAnchorDistance,
  getSectionAnchor,
  type GridAnchor,
  type GridViewport,
  scrollToAnchor,
} from '@/hooks/library/gridViewport';
import type {ViewportGetter} from '@/hooks/library/useGridViewport';

type GridAnchorControls = {
  /** Anchors the first visible row. Null means that the list is at its top. */
  anchorFirstRow: () => GridAnchor | null;
  /** Anchors the asset at `point` for the layout change that follows. */
  anchorPoint: (point: Point) => void;
  jumpToSection: (sectionIndex: number) => void;
};

const BELOW_STICKY_HEADER: Point = {x: 0, y: DAY_HEADER_HEIGHT + 1};

function getFirstRowAnchor(
  viewport: GridViewport,
  previousAnchor: GridAnchor | null,
): GridAnchor | null {
  const {list, layout} = viewport;
  if (list.getAbsoluteLastScrollOffset() < 1) {
    return null;
  }
  const anchor = getAnchorAt(viewport, BELOW_STICKY_HEADER);
  // Taking the row's first asset after each column change would drift upwards.
  const isSameRow =
    previousAnchor !== null &&
    findNearestCell(layout, previousAnchor.asset).rowIndex ===
      findNearestCell(layout, anchor.asset).rowIndex;
  return isSameRow ? {...anchor, asset: previousAnchor.asset} : anchor;
}

/** FlashList assumes 200 points for an item type that it has not measured. */
function hasMeasuredHeader({list}: GridViewport): boolean {
  return Math.round(list.getLayout(0)?.height ?? 0) === DAY_HEADER_HEIGHT;
}

/**
 * Keeps the same asset in view when the columns, the width or the assets
 * change. `dayKey` is the day that the grid is filtered to, if any.
 */
export function useGridAnchor(
  getViewport: ViewportGetter,
  layout: GridLayout,
  dayKey: DayKey | null,
): GridAnchorControls {
  const anchorRef = useRef<GridAnchor | null>(null);
  const previousRef = useRef({layout, dayKey});
  const frameIdRef = useRef(0);

  /** Replaces a pending scroll, so that a fast drag queues no jumps. */
  function scheduleScroll(anchor: GridAnchor, shouldClearCache = false): void {
    cancelAnimationFrame(frameIdRef.current);
    frameIdRef.current = requestAnimationFrame(() => {
      const viewport = getViewport();
      if (!viewport) {
        return;
      }
      if (shouldClearCache) {
        viewport.list.clearLayoutCacheOnUpdate();
      }
      anchorRef.current = anchor;
      void scrollToAnchor(viewport, anchor);
    });
  }

  function anchorFirstRow(): GridAnchor | null {
    const viewport = getViewport();
    anchorRef.current =
      viewport && getFirstRowAnchor(viewport, anchorRef.current);
    return anchorRef.current;
  }

  const restoreAnchor = useEffectEvent((anchor: GridAnchor | null) => {
    const viewport = getViewport();
    if (!viewport || !anchor) {
      return;
    }
    if (Math.abs(getAnchorDistance(viewport, anchor)) < 1) {
      anchorFirstRow();
    } else if (hasMeasuredHeader(viewport)) {
      void scrollToAnchor(viewport, anchor);
      // Android can run that scroll before it mounts the new content height.
      scheduleScroll(anchor);
    } else {
      // Mount a header first, or rows would shift later as headers are measured.
      const {sectionIndex} = findNearestCell(layout, anchor.asset);
      void scrollToAnchor(viewport, getSectionAnchor(layout, sectionIndex));
      scheduleScroll(anchor, true);
    }
  });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {layout, dayKey};
    if (dayKey !== null && dayKey !== previous.dayKey) {
      restoreAnchor(getSectionAnchor(layout, 0));
    } else if (dayKey === null && previous.dayKey !== null) {
      restoreAnchor(anchorRef.current ?? getSectionAnchor(previous.layout, 0));
    } else {
      restoreAnchor(anchorRef.current);
    }
  }, [layout, dayKey]);

  return {
    anchorFirstRow,
    anchorPoint: point => {
      const viewport = getViewport();
      anchorRef.current = viewport && getAnchorAt(viewport, point);
    },
    jumpToSection: sectionIndex =>
      scheduleScroll(getSectionAnchor(layout, sectionIndex)),
  };
}
