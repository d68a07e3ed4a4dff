import {type ReactNode, useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

import type {AppPressableProps} from '@/components/common/AppPressable';
import {PeekPressable} from '@/components/peek/PeekPressable';
import type {Point} from '@/domain/geometry';

/** In points; larger than any window. */
const PRESS_RETENTION_OFFSET = 10_000;
/** In points. A touch that moves further pans the map. */
const MAX_TAP_DISTANCE = 10;

type PinPressableProps = Pick<
  AppPressableProps,
  'testID' | 'aria-label' | 'children'
> & {onPress: () => void};

/**
 * On iOS a Mapbox marker measures as lying at the map's top left corner, so a
 * plain `Pressable` cancels each tap during which the finger moves at all. This
 * one ignores its measured bounds and tells a tap from a pan by distance.
 */
export function PinPressable({
  onPress,
  ...pressableProps
}: PinPressableProps): ReactNode {
  const startPointRef = useRef<Point>({x: 0, y: 0});
  const isPanRef = useRef(false);

  function startPress({nativeEvent}: GestureResponderEvent): void {
    startPointRef.current = {x: nativeEvent.pageX, y: nativeEvent.pageY};
    isPanRef.current = false;
  }

  function trackPress({nativeEvent}: GestureResponderEvent): void {
    const {x, y} = startPointRef.current;
    const distance = Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y);
    if (distance > MAX_TAP_DISTANCE) {
      isPanRef.current = true;
    }
  }

  function finishPress(): void {
    if (!isPanRef.current) {
      onPress();
    }
    // A screen reader's press is not preceded by `startPress`.
    isPanRef.current = false;
  }

  return (
    <PeekPressable
      {...pressableProps}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startPress}
      onPressMove={trackPress}
      onPress={finishPress}
    />
  );
}
