import {useState} from 'react';

import {DURATION_MS} from '@/constants/theme';
import type {Size} from '@/domain/geometry';
import type {MapSource} from '@/domain/map/mapSource';
import {buildPinLayout, type PinLayout} from '@/domain/map/pinLayout';
import type {MapCamera} from '@/domain/map/viewport';
import {useTimeout} from '@/hooks/useTimeout';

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

  useTimeout(
    () => setLayout(current => current && {...current, mergedPins: []}),
    layout?.mergedPins.length ? DURATION_MS.long : null,
    layout,
  );

  return layout;
}
