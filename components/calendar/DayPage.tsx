import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {DayGrid} from '@/components/calendar/DayGrid';
import {LevelPage} from '@/components/calendar/LevelPage';
import {OnThisDayPanel} from '@/components/calendar/OnThisDayPanel';
import {
  OnThisDaySheet,
  SHEET_TOP_MARGIN,
} from '@/components/calendar/OnThisDaySheet';
import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {
  getDayCellSize,
  getDayPageLayout,
} from '@/domain/calendar/dayPageLayout';
import type {Size} from '@/domain/geometry';
import type {Calendar} from '@/hooks/calendar/useCalendarNavigation';
import {useExpandableSheet} from '@/hooks/calendar/useExpandableSheet';
import type {LevelSwipe} from '@/hooks/calendar/useLevelSwipe';
import {useOnThisDay} from '@/hooks/calendar/useOnThisDay';
import {useFontScale} from '@/hooks/useFontScale';

type DayPageProps = {calendar: Calendar; swipe: LevelSwipe; pageSize: Size};

/** The days of a month, with On this day under or beside them. */
export function DayPage({calendar, swipe, pageSize}: DayPageProps): ReactNode {
  const fontScale = useFontScale();
  const onThisDay = useOnThisDay(calendar.source, calendar.todayKey);
  const layout = getDayPageLayout(pageSize, fontScale);
  const {gridSize, panelWidth, sheetHeight, isSheetTitleOnly} = layout;
  const hasPanel = panelWidth > 0;
  const sheet = useExpandableSheet({
    collapsedOffset: gridSize.height - SHEET_TOP_MARGIN,
    isExpandable: !hasPanel && (isSheetTitleOnly || !onThisDay.isEmpty),
  });

  return (
    <LevelPage
      level="day"
      swipe={swipe}
      overlay={
        hasPanel ? (
          <OnThisDayPanel content={onThisDay} width={panelWidth} />
        ) : (
          <>
            <OnThisDaySheet content={onThisDay} layout={layout} sheet={sheet} />
            {sheet.state !== 'collapsed' && (
              <DoubleTapGuard key={sheet.state} />
            )}
          </>
        )
      }
    >
      <View
        aria-hidden={sheet.state === 'expanded'}
        collapsable={false}
        style={[
          styles.grid,
          {marginRight: panelWidth, marginBottom: sheetHeight},
        ]}
      >
        <DayGrid
          calendar={calendar}
          cellSize={getDayCellSize(gridSize, fontScale)}
        />
      </View>
    </LevelPage>
  );
}

const styles = StyleSheet.create({grid: {flex: 1}});
