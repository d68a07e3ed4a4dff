import {useEffectEvent, useLayoutEffect, useRef, useState} from 'react';

import type {DayKey} from '@/domain/dayKey';
import type {Point} from '@/domain/geometry';
import type {GridAnchor} from '@/domain/grid/gridAnchor';
import type {GridLayout} from '@/domain/grid/gridLayout';
import type {GridRow} from '@/domain/grid/gridRows';
import {
  getAnchorAt,
  getFirstRowAnchor,
  getSectionAnchor,
  hasMeasuredHeader,
  isAtAnchor,
  scrollToAnchor,
} from '@/hooks/library/gridViewport';
import {useAnchorRetention} from '@/hooks/library/useAnchorRetention';
import type {ViewportGetter} from '@/hooks/library/useGridViewport';
import {useRowDeferral} from '@/hooks/library/useRowDeferral';

type GridAnchorControls = {
  /**
   * The list's data. At first, and after a change that leaves no header
   * mounted, it is one header and one row for a commit that is never painted.
   * FlashList derives every offset from their heights, so none shifts later.
   */
  rows: readonly GridRow[];
  /** The list has not reached its anchor after a layout change or a jump. */
  shouldDeferRows: boolean;
  /** The list's `onCommitLayoutEffect`. */
  reportLayoutCommit: () => void;
  /** Anchors the first visible row. Null means that the list is at its top. */
  anchorFirstRow: () => GridAnchor | null;
  /** Anchors the asset at `point` for the layout change that follows. */
  anchorPoint: (point: Point) => void;
  jumpToSection: (sectionIndex: number) => void;
};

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
  const [isMeasuringHeader, setIsMeasuringHeader] = useState(true);
  const [jumpAnchor, setJumpAnchor] = useState<GridAnchor | null>(null);
  const {shouldDeferRows, endDeferral} = useRowDeferral(layout, jumpAnchor);

  function applyAnchor(anchor: GridAnchor): void {
    const viewport = getViewport();
    if (viewport) {
      anchorRef.current = anchor;
      void scrollToAnchor(viewport, anchor);
    }
  }

  /** Replaces a pending scroll, so that a fast drag queues no jumps. */
  function scheduleScroll(startScroll: () => void): void {
    cancelAnimationFrame(frameIdRef.current);
    frameIdRef.current = requestAnimationFrame(startScroll);
  }

  function anchorFirstRow(): GridAnchor | null {
    const viewport = getViewport();
    anchorRef.current =
      viewport && getFirstRowAnchor(viewport, anchorRef.current);
    return anchorRef.current;
  }

  function reportLayoutCommit(): void {
    const viewport = getViewport();
    const anchor = anchorRef.current;
    setIsMeasuringHeader(false);
    if (!viewport || !anchor || isAtAnchor(viewport, anchor)) {
      endDeferral();
    }
  }

  const restoreAnchor = useEffectEvent(() => {
    const anchor = anchorRef.current;
    if (anchor) {
      applyAnchor(anchor);
      // Android can run that scroll before it mounts the new content height.
      scheduleScroll(() => applyAnchor(anchor));
    }
  });

  const handleLayoutChange = useEffectEvent(() => {
    const viewport = getViewport();
    const anchor = anchorRef.current;
    if (!viewport || !anchor) {
      return;
    }
    if (!hasMeasuredHeader(viewport)) {
      setIsMeasuringHeader(true);
    } else if (isAtAnchor(viewport, anchor)) {
      anchorFirstRow();
    } else {
      restoreAnchor();
    }
  });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {layout, dayKey};
    if (dayKey !== null && dayKey !== previous.dayKey) {
      anchorRef.current = getSectionAnchor(layout, 0);
    } else if (dayKey === null && previous.dayKey !== null) {
      anchorRef.current =
        anchorRef.current ?? getSectionAnchor(previous.layout, 0);
    }
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The state depends on what FlashList has just measured.
    handleLayoutChange();
  }, [layout, dayKey]);

  useAnchorRetention(anchorRef, dayKey);

  useLayoutEffect(() => {
    if (!isMeasuringHeader) {
      restoreAnchor();
    }
  }, [isMeasuringHeader]);

  const handleJump = useEffectEvent(applyAnchor);
  useLayoutEffect(() => {
    if (jumpAnchor) {
      handleJump(jumpAnchor);
    }
  }, [jumpAnchor]);

  return {
    rows: isMeasuringHeader ? layout.rows.slice(0, 2) : layout.rows,
    shouldDeferRows,
    reportLayoutCommit,
    anchorFirstRow,
    anchorPoint: point => {
      const viewport = getViewport();
      anchorRef.current = viewport && getAnchorAt(viewport, point);
    },
    jumpToSection: sectionIndex =>
      scheduleScroll(() =>
        setJumpAnchor(getSectionAnchor(layout, sectionIndex)),
      ),
  };
}
