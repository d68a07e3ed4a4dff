import {useEffect, useState} from 'react';

import {DURATION_MS} from '@/constants/theme';
import type {Size} from '@/domain/geometry';
import type {MapSource} from '@/domain/map/mapSource';
import {buildPinLayout, type PinLayout} from '@/domain/map/pinLayout';
import type {MapCamera} from '@/domain/map/viewport';

/** Each layout continues from the previous one, so it is state and not derived. */
export function usePinLayout(
  source: MapSource,
  camera: MapCamera | null,
  size: Size | null,
): PinLayout | null {
  const [layout, setLayout] = useState<PinLayout | null>(null);
  const isCurrent =
    layout?.clustering.source === source &&
    layout.viewport.camera === camera &&
    layout.viewport.size === size;
  if (camera && size && !isCurrent) {
    setLayout(buildPinLayout(source, {camera, size}, layout));
  }

  useEffect(() => {
    if (layout && layout.mergedPins.length > 0) {
      const timeoutId = setTimeout(
        () => setLayout({...layout, mergedPins: []}),
        DURATION_MS.long,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [layout]);

  return layout;
}
