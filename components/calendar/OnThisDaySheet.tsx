import {useIsFocused} from 'expo-router';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {OnThisDayCards} from '@/components/calendar/OnThisDayCards';
import {OnThisDayDetails} from '@/components/calendar/OnThisDayDetails';
import {OnThisDayEmptyState} from '@/components/calendar/OnThisDayEmptyState';
import {OnThisDayHeader} from '@/components/calendar/OnThisDayHeader';
import {AppPressable} from '@/components/common/AppPressable';
import {SheetHandle} from '@/components/common/SheetHandle';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';
import {getSheetCardWidth} from '@/domain/calendar/cardLayout';
import type {DayPageLayout} from '@/domain/calendar/dayPageLayout';
import type {ExpandableSheet} from '@/hooks/calendar/useExpandableSheet';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';
import {useSystemBack} from '@/hooks/useSystemBack';
import {useTheme} from '@/hooks/useTheme';

export const SHEET_TOP_MARGIN = SPACING.sm;

type OnThisDaySheetProps = {
  content: OnThisDayContent;
  layout: DayPageLayout;
  sheet: ExpandableSheet;
};

/** On this day under the grid. Dragging it up covers the page. */
export function OnThisDaySheet({
  content,
  layout: {gridSize, sheetHeight, isSheetTitleOnly},
  sheet,
}: OnThisDaySheetProps): ReactNode {
  const {collapsedOffset, isExpandable, expansion, snapSheet} = sheet;
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const isExpanded = sheet.state === 'expanded';
  const sheetStyle = useAnimatedStyle(() => {
    const progress = isExpandable ? expansion.get() : 0;
    return {transform: [{translateY: (1 - progress) * collapsedOffset}]};
  });

  useSystemBack(isExpanded && isFocused, () => snapSheet(false));

  const summary = content.isEmpty ? (
    <OnThisDayEmptyState direction="row" />
  ) : (
    <OnThisDayCards
      content={content}
      isHorizontal
      cardLength={getSheetCardWidth(content.cells.length, {
        width: gridSize.width,
        height: sheetHeight,
      })}
    />
  );

  return (
    <Animated.View
      style={[
        styles.sheet,
        {backgroundColor: colors.sheetBackground},
        sheetStyle,
      ]}
    >
      <GestureDetector gesture={sheet.dragGesture}>
        <View
          collapsable={false}
          style={[styles.dragArea, {height: sheetHeight}]}
        >
          <OnThisDayHeader content={content} hasSubtitle={!isSheetTitleOnly} />
          {isExpandable && (
            <AppPressable
              aria-label={isExpanded ? 'Collapse sheet' : 'Expand sheet'}
              onPress={() => snapSheet(!isExpanded)}
              style={styles.handle}
            >
              <SheetHandle />
            </AppPressable>
          )}
          {!isSheetTitleOnly && summary}
        </View>
      </GestureDetector>
      {sheet.state !== 'collapsed' && (
        <OnThisDayDetails
          content={content}
          width={gridSize.width}
          hasSummary={isSheetTitleOnly}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    top: SHEET_TOP_MARGIN,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dragArea: {paddingTop: 20},
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 2 * MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
});
