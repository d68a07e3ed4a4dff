import {noop} from 'es-toolkit/function';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SheetHandle} from '@/components/common/SheetHandle';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useHasSidePanel} from '@/hooks/map/useHasSidePanel';
import {MAX_DRAG_DISTANCE, useSummaryDrag} from '@/hooks/map/useSummaryDrag';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const PANEL_WIDTH = 340;
/** Of the window, so that large text leaves room for the map. */
const MAX_HEIGHT_FRACTION = 0.36;

type MapSheetProps = {
  /** Called after a drag upwards. Without it the sheet has no handle. */
  onExpand?: () => void;
  children: ReactNode;
};

/**
 * A sheet below the map, or in landscape a panel beside it. With large text it
 * scrolls instead of being dragged.
 */
export function MapSheet({onExpand, children}: MapSheetProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const hasLargeText = useHasLargeText();
  const maxHeight = useWindowLayout().height * MAX_HEIGHT_FRACTION;
  const isDraggable = !hasSidePanel && !hasLargeText && onExpand !== undefined;
  const {dragGesture, dragOffset} = useSummaryDrag(
    isDraggable,
    onExpand ?? noop,
  );
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.get()}],
  }));
  const backgroundStyle = {backgroundColor: colors.sheetBackground};

  if (hasSidePanel) {
    const insetStyle = {
      width: PANEL_WIDTH + insets.right,
      paddingTop: insets.top + SPACING.sm,
      paddingRight: insets.right,
    };
    return (
      <View style={[backgroundStyle, insetStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, styles.panelContent]}
        >
          {children}
        </ScrollView>
      </View>
    );
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.sheet, backgroundStyle, dragStyle]}>
        <View style={styles.handle}>{isDraggable && <SheetHandle />}</View>
        {hasLargeText ? (
          <ScrollView
            alwaysBounceVertical={false}
            style={{flexGrow: 0, maxHeight}}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
        <View style={[styles.dragExtension, backgroundStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
  },
  panelContent: {flexGrow: 1},
  sheet: {
    paddingTop: RADIUS.sheet,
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
});
