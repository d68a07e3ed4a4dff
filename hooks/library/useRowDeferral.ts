import {useEffect, useEffectEvent, useState} from 'react';

import type {GridAnchor} from '@/domain/grid/gridAnchor';
import type {GridLayout} from '@/domain/grid/gridLayout';

/**
 * FlashList commits up to five intermediate positions on its way to an anchor,
 * and none of them is painted. `shouldDeferRows` is true from a change of
 * `layout` or `jumpAnchor` until `endDeferral`, or at most until the next frame.
 */
export function useRowDeferral(
  layout: GridLayout,
  jumpAnchor: GridAnchor | null,
): {shouldDeferRows: boolean; endDeferral: () => void} {
  const [renderedLayout, setRenderedLayout] = useState(layout);
  const [renderedAnchor, setRenderedAnchor] = useState(jumpAnchor);

  function endDeferral(): void {
    setRenderedLayout(layout);
    setRenderedAnchor(jumpAnchor);
  }

  const handleNextFrame = useEffectEvent(endDeferral);
  const shouldDeferRows =
    renderedLayout !== layout || renderedAnchor !== jumpAnchor;

  useEffect(() => {
    if (shouldDeferRows) {
      const frameId = requestAnimationFrame(() => handleNextFrame());
      return () => cancelAnimationFrame(frameId);
    }
  }, [shouldDeferRows]);

  return {shouldDeferRows, endDeferral};
}
