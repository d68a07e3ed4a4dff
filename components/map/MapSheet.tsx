import {noop} from 'es-toolkit/function';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {SheetHandle} from '@/components/common/SheetHandle';
import {RADIUS, SCREEN_MARGIN, SHADOW, SPACING} from '@/constants/theme';
import {MAX_DRAG_DISTANCE, useSummaryDrag} from '@/hooks/map/useSummaryDrag';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const CARD_WIDTH = 360;
/** Leaves room for the map's attribution on a phone in landscape. */
const COMPACT_CARD_WIDTH = 320;

type MapSheetProps = {
  /** Called after a drag upwards. Without it the sheet has no handle. */
  onExpand?: () => void;
  children: ReactNode;
};

/** A sheet below the map, or in a wide window a card that floats on it. */
export function MapSheet({onExpand, children}: MapSheetProps): ReactNode {
  const {colors} = useTheme();
  const {isWide, isShort} = useWindowLayout();
  const isDraggable = !isWide && onExpand !== undefined;
  const {dragGesture, dragOffset} = useSummaryDrag(
    isDraggable,
    onExpand ?? noop,
  );
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));
  const backgroundStyle = {backgroundColor: colors.sheetBackground};

  if (isWide) {
    const width = isShort ? COMPACT_CARD_WIDTH : CARD_WIDTH;
    return (
      <View style={[styles.card, backgroundStyle, {width}]}>{children}</View>
    );
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.sheet, backgroundStyle, dragStyle]}>
        <View style={styles.handle}>{isDraggable && <SheetHandle />}</View>
        {children}
        <View style={[styles.dragExtension, backgroundStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: SPACING.sm,
    paddingTop: RADIUS.sheet,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {position: 'absolute', top: 0, left: 0, right: 0},
  // Fills the gap that opens below the sheet while it is dragged.
  dragExtension: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -MAX_DRAG_DISTANCE,
    height: MAX_DRAG_DISTANCE + 1,
  },
  card: {
    alignSelf: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
});
