import {useIsFocused} from 'expo-router';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {OnThisDayCards} from '@/components/calendar/OnThisDayCards';
import {OnThisDayEmptyState} from '@/components/calendar/OnThisDayEmptyState';
import {OnThisDayHeader} from '@/components/calendar/OnThisDayHeader';
import {OnThisDayThumbnails} from '@/components/calendar/OnThisDayThumbnails';
import {AppPressable} from '@/components/common/AppPressable';
import {SheetHandle} from '@/components/common/SheetHandle';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';
import {
  getCardWidth,
  MIN_SUMMARY_HEIGHT,
} from '@/domain/calendar/calendarLayout';
import type {Size} from '@/domain/geometry';
import {useExpandableSheet} from '@/hooks/calendar/useExpandableSheet';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';
import {useSystemBack} from '@/hooks/useSystemBack';
import {useTheme} from '@/hooks/useTheme';

const TOP_MARGIN = SPACING.sm;

type OnThisDaySheetProps = {
  content: OnThisDayContent;
  pageSize: Size;
  collapsedHeight: number;
};

/** On this day under the grid. Dragging it up covers the page. */
export function OnThisDaySheet({
  content,
  pageSize,
  collapsedHeight,
}: OnThisDaySheetProps): ReactNode {
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const summaryHeight = Math.max(collapsedHeight, MIN_SUMMARY_HEIGHT);
  const collapsedOffset = pageSize.height - TOP_MARGIN - collapsedHeight;
  const travelDistance = content.isEmpty
    ? summaryHeight - collapsedHeight
    : collapsedOffset;
  const {dragGesture, expansion, sheetState, snapSheet} =
    useExpandableSheet(travelDistance);
  const isExpanded = sheetState === 'expanded';
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: collapsedOffset - expansion.get() * travelDistance},
    ],
  }));

  useSystemBack(isExpanded && isFocused, () => snapSheet(false));

  return (
    <Animated.View
      style={[
        styles.sheet,
        {backgroundColor: colors.sheetBackground},
        sheetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View
          collapsable={false}
          style={[styles.summary, {height: summaryHeight}]}
        >
          <OnThisDayHeader content={content} />
          {travelDistance > 0 && (
            <AppPressable
              aria-label={isExpanded ? 'Collapse sheet' : 'Expand sheet'}
              onPress={() => snapSheet(!isExpanded)}
              style={styles.handle}
            >
              <SheetHandle />
            </AppPressable>
          )}
          {content.isEmpty ? (
            <OnThisDayEmptyState direction="row" />
          ) : (
            <OnThisDayCards
              content={content}
              isHorizontal
              cardLength={getCardWidth(content.cells.length, {
                width: pageSize.width,
                height: summaryHeight,
              })}
            />
          )}
        </View>
      </GestureDetector>
      {sheetState !== 'collapsed' && content.assets.length > 0 && (
        <OnThisDayThumbnails content={content} width={pageSize.width} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    top: TOP_MARGIN,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  summary: {paddingTop: 20},
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 2 * MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
});
