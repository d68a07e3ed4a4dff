import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {OnThisDayCards} from '@/components/calendar/OnThisDayCards';
import {OnThisDayEmptyState} from '@/components/calendar/OnThisDayEmptyState';
import {OnThisDayHeader} from '@/components/calendar/OnThisDayHeader';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import type {OnThisDayContent} from '@/hooks/calendar/useOnThisDay';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const CARD_ASPECT_RATIO = 2;

/** `width` includes the margin at the window's edge. */
type OnThisDayPanelProps = {content: OnThisDayContent; width: number};

/** On this day beside the grid, in a wide landscape window. */
export function OnThisDayPanel({
  content,
  width,
}: OnThisDayPanelProps): ReactNode {
  const {colors} = useTheme();
  const {isShort} = useWindowLayout();
  const panelWidth = width - SCREEN_MARGIN;
  const cardWidth = panelWidth - 2 * SCREEN_MARGIN;
  const header = (
    <View style={styles.header}>
      <OnThisDayHeader content={content} hasSubtitle />
    </View>
  );

  return (
    <View
      style={[
        styles.panel,
        {width: panelWidth, backgroundColor: colors.sheetBackground},
      ]}
    >
      {content.isEmpty ? (
        <OnThisDayEmptyState
          direction={isShort ? 'row' : 'column'}
          header={header}
        />
      ) : (
        <OnThisDayCards
          content={content}
          isHorizontal={false}
          cardLength={cardWidth / CARD_ASPECT_RATIO}
          header={header}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: SPACING.sm,
    right: SCREEN_MARGIN,
    bottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  header: {paddingTop: SPACING.md},
});
