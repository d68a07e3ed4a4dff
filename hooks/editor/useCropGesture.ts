import {useEffect} from 'react';
import {type PanGesture, usePanGesture} from 'react-native-gesture-handler';
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {DURATION_MS} from '@/constants/theme';
import {type CanvasLayout, getSourcePoint} from '@/domain/editor/canvasLayout';
import {
  type CropHandle,
  dragCropRect,
  findCropHandle,
} from '@/domain/editor/cropGeometry';
import {getCropConstraints, type ImageEdit} from '@/domain/editor/imageEdit';
import type {Point, Rect} from '@/domain/geometry';

/** In source pixels. */
type CropDrag = {handle: CropHandle; startPoint: Point; startRect: Rect};

type CropGestureOptions = {
  edit: ImageEdit;
  layout: CanvasLayout;
  isEnabled: boolean;
  /** Called once, when the finger lifts. */
  onCropChange: (cropRect: Rect) => void;
};

const HANDLE_HIT_RADIUS = 28;

export function useCropGesture({
  edit,
  layout,
  isEnabled,
  onCropChange,
}: CropGestureOptions): {
  cropGesture: PanGesture;
  /** Follows the finger during a drag, and animates to any other change. */
  visibleCropRect: DerivedValue<Rect>;
} {
  const constraints = getCropConstraints(edit);
  const cropRect = useSharedValue(edit.cropRect);
  const activeDrag = useSharedValue<CropDrag | null>(null);

  useEffect(() => {
    cropRect.set(edit.cropRect);
  }, [cropRect, edit.cropRect]);

  const visibleCropRect = useDerivedValue(() =>
    activeDrag.get()
      ? cropRect.get()
      : withTiming(cropRect.get(), {duration: DURATION_MS.medium}),
  );

  const cropGesture = usePanGesture({
    testID: 'crop-drag',
    enabled: isEnabled,
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      const startPoint = getSourcePoint(event, layout);
      const startRect = cropRect.get();
      const hitRadius = HANDLE_HIT_RADIUS / layout.scale;
      const handle = findCropHandle(startRect, startPoint, hitRadius);
      activeDrag.set(handle && {handle, startPoint, startRect});
    },
    onUpdate: event => {
      const drag = activeDrag.get();
      if (!drag) {
        return;
      }
      // The event's translation omits the distance moved before activation.
      const {x, y} = getSourcePoint(event, layout);
      const translation = {x: x - drag.startPoint.x, y: y - drag.startPoint.y};
      cropRect.set(
        dragCropRect(drag.startRect, drag.handle, translation, constraints),
      );
    },
    onFinalize: () => {
      if (activeDrag.get()) {
        activeDrag.set(null);
        scheduleOnRN(onCropChange, cropRect.get());
      }
    },
  });

  return {cropGesture, visibleCropRect};
}
