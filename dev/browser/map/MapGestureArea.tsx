import {
  type MouseEvent,
  type ReactNode,
  useState,
  type WheelEvent,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import type {BrowserCamera} from '@/dev/browser/map/useBrowserCamera';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

type MapGestureAreaProps = {browserCamera: BrowserCamera; children: ReactNode};

/** Drag, pinch and wheel. The wheel emits no idle event, which Mapbox can omit. */
export function MapGestureArea({
  browserCamera: {panCamera, zoomCamera, emitIdle},
  children,
}: MapGestureAreaProps): ReactNode {
  const [hasDragged, setHasDragged] = useState(false);
  const panGesture = usePanGesture({
    disableReanimated: true,
    onActivate: () => setHasDragged(true),
    onUpdate: event => panCamera({x: event.changeX, y: event.changeY}),
    onDeactivate: () => emitIdle(),
  });
  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onUpdate: event =>
      zoomCamera(
        {x: event.focalX, y: event.focalY},
        Math.log2(event.scaleChange),
      ),
    onDeactivate: () => emitIdle(),
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);

  function applyWheelZoom(event: WheelEvent): void {
    const {left, top} = event.currentTarget.getBoundingClientRect();
    zoomCamera(
      {x: event.clientX - left, y: event.clientY - top},
      -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL,
    );
  }

  /** A marker follows the mouse that drags it, so the browser reports a click. */
  function cancelClickAfterDrag(event: MouseEvent): void {
    if (hasDragged && event.detail > 0) {
      event.stopPropagation();
    }
  }

  return (
    <div
      onWheel={applyWheelZoom}
      onPointerDownCapture={() => setHasDragged(false)}
      onClickCapture={cancelClickAfterDrag}
      style={{position: 'absolute', inset: 0, cursor: 'grab'}}
    >
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </GestureDetector>
    </div>
  );
}
